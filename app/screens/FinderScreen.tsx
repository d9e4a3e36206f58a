import { useNavigation } from '@react-navigation/native';
import type { Area } from '@tryon/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { FinderScene } from '../components/drawings/scenes';
import { Cropper } from '../components/finder/Cropper';
import { IconButton } from '../components/IconButton';
import { ErrorNotice, OfflineNotice } from '../components/Notice';
import { OptionRow } from '../components/OptionRow';
import { Page } from '../components/Page';
import { Text } from '../components/Text';
import { useFindProducts } from '../hooks/queries/searches';
import { useOnline } from '../hooks/useOnline';
import { usePicker } from '../hooks/usePicker';
import type { PickedPicture } from '../types/pictures';
import { WHOLE_PICTURE } from '../utils/shapes';

export function FinderScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const find = useFindProducts();
  const [query, setQuery] = useState<{ picture: PickedPicture; area: Area }>();
  const pick = usePicker('finder', (picture) => {
    find.reset();
    setQuery({ picture, area: WHOLE_PICTURE });
  });

  if (!query) {
    return (
      <Page title={t('tabs.finder')}>
        <OfflineNotice />
        <FinderScene style={styles.scene} />
        <Text color="secondary" centered>
          {t('onboarding.finder.text')}
        </Text>
        <OptionRow
          icon="cellphone-screenshot"
          title={t('finder.upload')}
          disabled={!online}
          onPress={() => pick('library')}
        />
        <OptionRow
          icon="camera-outline"
          title={t('common.takePhoto')}
          disabled={!online}
          onPress={() => pick('camera')}
        />
      </Page>
    );
  }

  const footer = (
    <>
      <OfflineNotice />
      <ErrorNotice error={find.error} />
      <Button
        icon="magnify"
        label={t('finder.search')}
        disabled={!online}
        busy={find.isPending}
        onPress={() => find.mutate(query, { onSuccess: ({ id }) => navigation.navigate('Search', { searchId: id }) })}
      />
    </>
  );
  return (
    <Page
      title={t('tabs.finder')}
      scroll={false}
      leading={<IconButton icon="close" fill="fill" label={t('common.close')} onPress={() => setQuery(undefined)} />}
      footer={footer}
    >
      <Cropper
        key={query.picture.uri}
        uri={query.picture.uri}
        area={query.area}
        onChange={(area) => setQuery({ ...query, area })}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ scene: { flexGrow: 1, minHeight: 160, maxHeight: 360 } });
