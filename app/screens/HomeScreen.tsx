import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BalanceButton } from '../components/BalanceButton';
import { BodyPhotoCard } from '../components/BodyPhotoCard';
import { FinePrint } from '../components/FinePrint';
import { IconButton } from '../components/IconButton';
import { OfflineNotice } from '../components/Notice';
import { OptionRow } from '../components/OptionRow';
import { Page } from '../components/Page';
import { QualitySwitch } from '../components/QualitySwitch';
import { RecentTryOns } from '../components/RecentTryOns';
import { Text } from '../components/Text';
import { space } from '../constants/theme';
import { useMe } from '../hooks/queries/account';
import { useOnline } from '../hooks/useOnline';
import { usePicker } from '../hooks/usePicker';
import { useQuality, useStartTryOn, useTryOnGate } from '../hooks/useStartTryOn';
import { useChosenQuality } from '../services/orders';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const me = useMe().data;
  const quality = useQuality();
  const mayTryOn = useTryOnGate();
  const startTryOn = useStartTryOn();
  const pickPhoto = usePicker('gallery', (picture) => startTryOn({ picture, source: 'gallery' }));
  const pickScreenshot = usePicker('screenshot', (picture) => startTryOn({ picture, source: 'screenshot' }));

  const sources = [
    { name: 'gallery', icon: 'image-outline', open: () => pickPhoto('library') },
    { name: 'screenshot', icon: 'cellphone-screenshot', open: () => pickScreenshot('library') },
    { name: 'link', icon: 'link-variant', open: () => navigation.navigate('PasteLink', { purpose: 'tryOn' }) },
  ] as const;

  return (
    <Page
      title={t('tabs.home')}
      leading={<IconButton icon="history" label={t('history.title')} onPress={() => navigation.navigate('History')} />}
      actions={
        <IconButton
          icon="heart-outline"
          label={t('favorites.title')}
          onPress={() => navigation.navigate('Favorites')}
        />
      }
    >
      <OfflineNotice />
      <BodyPhotoCard>
        <Text variant="rowTitle">{t(me && !me.bodyPhoto ? 'bodyPhoto.add' : 'bodyPhoto.title')}</Text>
        <BalanceButton />
        <QualitySwitch
          label={t('quality.title')}
          value={quality}
          onChange={(chosen) => useChosenQuality.setState({ quality: chosen })}
        />
      </BodyPhotoCard>
      <Text variant="section">{t('home.pick')}</Text>
      <View style={styles.sources}>
        {sources.map(({ name, icon, open }) => (
          <OptionRow
            key={name}
            icon={icon}
            title={t(`home.${name}`)}
            hint={t(`home.${name}Hint`)}
            disabled={!online}
            // Checked first, so that nobody hunts for a picture only to be turned away.
            onPress={async () => (await mayTryOn()) && open()}
          />
        ))}
        <FinePrint>{t('home.cost')}</FinePrint>
      </View>
      <RecentTryOns />
    </Page>
  );
}

const styles = StyleSheet.create({ sources: { gap: space.md } });
