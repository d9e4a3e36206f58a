import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { FinePrint } from '../components/FinePrint';
import { ErrorNotice, Notice, OfflineNotice } from '../components/Notice';
import { Page } from '../components/Page';
import { PhotoCheck } from '../components/PhotoCheck';
import { PoseGuide } from '../components/PoseGuide';
import { Text } from '../components/Text';
import { space } from '../constants/theme';
import { useUploadBodyPhoto } from '../hooks/queries/account';
import { useOnline } from '../hooks/useOnline';
import { usePicker } from '../hooks/usePicker';
import { haptics } from '../services/haptics';
import type { ScreenProps } from '../types/navigation';

export function BodyPhotoScreen({ navigation }: ScreenProps<'BodyPhoto'>): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { mutate, reset, data: photo, variables: picked, error, isPending } = useUploadBodyPhoto();
  const pick = usePicker('bodyPhoto', (picture) =>
    mutate(picture, { onSettled: (checked) => (checked?.status === 'ready' ? haptics.success() : haptics.error()) }),
  );
  const title = t('bodyPhoto.title');

  if (picked && (isPending || photo?.status === 'ready')) {
    const footer = (
      <>
        <Button label={t('common.continue')} disabled={isPending} onPress={() => navigation.goBack()} />
        <Button kind="plain" label={t('bodyPhoto.replace')} disabled={isPending} onPress={reset} />
      </>
    );
    return (
      <Page title={title} footer={footer}>
        <PhotoCheck picked={picked} accepted={photo} />
      </Page>
    );
  }

  const footer = (
    <>
      <Button icon="camera-outline" label={t('common.takePhoto')} disabled={!online} onPress={() => pick('camera')} />
      <Button
        kind="tinted"
        icon="image-outline"
        label={t('common.chooseFromGallery')}
        disabled={!online}
        onPress={() => pick('library')}
      />
    </>
  );
  return (
    <Page title={title} footer={footer}>
      <OfflineNotice />
      <ErrorNotice error={error} />
      {photo?.rejectReason && (
        <Notice kind="error" picture={picked?.uri} text={t(`bodyPhoto.rejected.${photo.rejectReason}`)} />
      )}
      <View style={styles.guide}>
        <Text variant="headline" centered>
          {t('bodyPhoto.intro')}
        </Text>
        <PoseGuide />
      </View>
      <FinePrint>{t('common.privacy')}</FinePrint>
    </Page>
  );
}

const styles = StyleSheet.create({
  guide: { flexGrow: 1, justifyContent: 'center', gap: space.xl },
});
