import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { FinePrint } from '../components/FinePrint';
import { Progress } from '../components/generating/Progress';
import { ErrorNotice, Notice, OfflineNotice } from '../components/Notice';
import { Page } from '../components/Page';
import { Picture } from '../components/Picture';
import { PoseGuide } from '../components/PoseGuide';
import { Text } from '../components/Text';
import { radius, space } from '../constants/theme';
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

  if (isPending) {
    return (
      <Page title={title}>
        <View style={styles.stage}>
          <Picture outlined source={picked.uri} label={title} style={styles.photo} />
          <Progress title={t('bodyPhoto.checking')} />
        </View>
      </Page>
    );
  }

  if (photo?.status === 'ready') {
    const footer = (
      <>
        <Button label={t('common.continue')} onPress={() => navigation.goBack()} />
        <Button kind="plain" label={t('bodyPhoto.replace')} onPress={reset} />
      </>
    );
    return (
      <Page title={title} footer={footer}>
        <View style={styles.stage}>
          <Picture
            outlined
            source={photo.imageUrl}
            standIn={photo.thumbnailUrl}
            label={title}
            style={[styles.photo, { aspectRatio: Math.max(0.6, photo.width / photo.height) }]}
          />
          <Badge
            aria-live="polite"
            icon="check-circle"
            color="success"
            label={t('bodyPhoto.ready')}
            style={styles.ready}
          />
        </View>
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
      {photo?.rejectReason && <Notice kind="error" text={t(`bodyPhoto.rejected.${photo.rejectReason}`)} />}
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
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.gutter },
  photo: { width: '75%', maxWidth: 320, aspectRatio: 2 / 3, borderRadius: radius.card },
  ready: { alignSelf: 'center' },
});
