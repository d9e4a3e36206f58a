import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Progress } from '../components/generating/Progress';
import { ErrorNotice, Notice, OfflineNotice } from '../components/Notice';
import { OptionRow } from '../components/OptionRow';
import { Page } from '../components/Page';
import { useKeepGarment } from '../hooks/useKeepGarment';
import { useOnline } from '../hooks/useOnline';
import { usePicker } from '../hooks/usePicker';
import type { ScreenProps } from '../types/navigation';

export function AddGarmentScreen({ navigation }: ScreenProps<'AddGarment'>): ReactElement {
  const { t } = useTranslation();
  const { keep, busy, error } = useKeepGarment();
  const pick = usePicker('wardrobe', (picture) => keep({ picture, source: 'gallery' }));
  const disabled = !useOnline() || busy;
  return (
    <Page title={t('wardrobe.add')}>
      <OfflineNotice />
      <ErrorNotice error={error} />
      <OptionRow
        icon="image-outline"
        title={t('home.gallery')}
        hint={t('home.galleryHint')}
        disabled={disabled}
        onPress={() => pick('library')}
      />
      <OptionRow
        icon="camera-outline"
        title={t('common.takePhoto')}
        hint={t('wardrobe.cameraHint')}
        disabled={disabled}
        onPress={() => pick('camera')}
      />
      <OptionRow
        icon="link-variant"
        title={t('home.link')}
        hint={t('home.linkHint')}
        disabled={disabled}
        onPress={() => navigation.navigate('PasteLink', { purpose: 'wardrobe' })}
      />
      {busy ? <Progress title={t('generating.reading')} /> : <Notice text={t('wardrobe.tip')} />}
    </Page>
  );
}
