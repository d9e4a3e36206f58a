import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../components/Button';
import { FinePrint } from '../components/FinePrint';
import { Page } from '../components/Page';
import { StateView } from '../components/StateView';
import { pickPicture } from '../services/picks';
import type { ScreenProps } from '../types/navigation';

/** Only phones come here: a browser's file dialog needs no permission. */
export function PermissionScreen({ navigation, route }: ScreenProps<'Permission'>): ReactElement {
  const { t } = useTranslation();
  const { source, purpose } = route.params;

  async function pickFromGallery(): Promise<void> {
    const outcome = await pickPicture('library', purpose);
    if (outcome === 'picked') navigation.goBack();
    if (outcome === 'denied') navigation.setParams({ source: 'library' });
  }

  return (
    <Page>
      <StateView
        icon={source === 'camera' ? 'camera-off-outline' : 'image-off-outline'}
        title={t(`permission.${source}.title`)}
        message={t(`permission.${source}.text`)}
      >
        <Button icon="cog-outline" label={t('permission.openSettings')} onPress={() => Linking.openSettings()} />
        <Button
          kind="tinted"
          label={t(source === 'camera' ? 'common.chooseFromGallery' : 'common.retry')}
          onPress={pickFromGallery}
        />
      </StateView>
      <FinePrint>{t('common.privacy')}</FinePrint>
    </Page>
  );
}
