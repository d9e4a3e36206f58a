import { useNavigation } from '@react-navigation/native';
import type { Quality } from '@tryon/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BalanceButton } from '../components/BalanceButton';
import { BodyPhotoCard } from '../components/BodyPhotoCard';
import { FinePrint } from '../components/FinePrint';
import { OfflineNotice } from '../components/Notice';
import { Page } from '../components/Page';
import { QualitySwitch } from '../components/QualitySwitch';
import { SettingsGroup, SettingsRow } from '../components/SettingsGroup';
import { SubscriptionRows } from '../components/SubscriptionRows';
import { Text } from '../components/Text';
import { LANGUAGE_NAMES } from '../constants/languages';
import { space } from '../constants/theme';
import { signOut, useChangeMe, useMe } from '../hooks/queries/account';
import { currentLocale } from '../services/i18n';
import { useChosenQuality } from '../services/orders';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe().data;
  const change = useChangeMe();
  const quality = (change.isPending ? change.variables : me)?.defaultQuality ?? 'fast';

  function changeQuality(defaultQuality: Quality): void {
    change.mutate({ defaultQuality }, { onSuccess: () => useChosenQuality.setState({ quality: null }) });
  }

  return (
    <Page title={t('tabs.profile')}>
      <OfflineNotice />
      <BodyPhotoCard>
        {me?.email && (
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {me.email}
          </Text>
        )}
        <BalanceButton />
      </BodyPhotoCard>
      <SettingsGroup>
        <SettingsRow
          icon="heart-outline"
          label={t('favorites.title')}
          onPress={() => navigation.navigate('Favorites')}
        />
        <SettingsRow icon="history" label={t('history.title')} onPress={() => navigation.navigate('History')} />
        <SettingsRow
          icon="star-four-points-circle-outline"
          label={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          icon="translate"
          label={t('profile.language')}
          value={LANGUAGE_NAMES[currentLocale()]}
          onPress={() => navigation.navigate('Language')}
        />
        <View style={styles.quality}>
          <Text color="title">{t('profile.defaultQuality')}</Text>
          <QualitySwitch label={t('profile.defaultQuality')} value={quality} onChange={changeQuality} />
        </View>
      </SettingsGroup>
      <SubscriptionRows />
      <SettingsGroup>
        <SettingsRow icon="logout" label={t('profile.signOut')} trailing={null} onPress={signOut} />
        <SettingsRow
          destructive
          icon="trash-can-outline"
          label={t('deleteData.title')}
          onPress={() => navigation.navigate('DeleteData')}
        />
      </SettingsGroup>
      <FinePrint>{t('common.privacy')}</FinePrint>
    </Page>
  );
}

const styles = StyleSheet.create({ quality: { gap: space.sm, padding: space.lg } });
