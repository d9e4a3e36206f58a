import type { Garment } from '@tryon/contract';
import type { TFunction } from 'i18next';
import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { FinePrint } from '../components/FinePrint';
import { Failure } from '../components/generating/Failure';
import { GarmentChoice } from '../components/generating/GarmentChoice';
import { Ingredients } from '../components/generating/Ingredients';
import { Progress } from '../components/generating/Progress';
import { ErrorNotice } from '../components/Notice';
import { Page } from '../components/Page';
import { space } from '../constants/theme';
import { useMe } from '../hooks/queries/account';
import { useTryOnRun } from '../hooks/useTryOnRun';
import { haptics } from '../services/haptics';
import type { Wear } from '../services/orders';
import { refresh } from '../services/queryClient';
import { toastError } from '../services/toast';
import type { ScreenProps } from '../types/navigation';
import { errorCode } from '../utils/errors';
import { garmentName } from '../utils/garments';

/** Refusals that another page can cure. */
const CURES: Partial<Record<string, 'Credits' | 'BodyPhoto'>> = { no_credits: 'Credits', no_body_photo: 'BodyPhoto' };

/** The picture that the shopper picked stays up, where switching to the server's copy would flicker. */
function picturesOf(
  wear: Wear | undefined,
  known: Garment[],
  t: TFunction,
): ComponentProps<typeof Ingredients>['garments'] {
  if (wear && 'hit' in wear) return [{ source: wear.hit.thumbnailUrl, label: wear.hit.title }];
  if (wear && 'link' in wear) return [{ source: wear.link.imageUrl, label: wear.link.title }];
  if (wear && 'picture' in wear) return [{ source: wear.picture.uri, label: t('home.galleryHint') }];
  return known.map((garment) => ({ source: garment.thumbnailUrl, label: garmentName(garment, t) }));
}

export function GeneratingScreen({ navigation, route }: ScreenProps<'Generating'>): ReactElement {
  const { t } = useTranslation();
  const photo = useMe().data?.bodyPhoto;
  const { run, order, step, garments, tryOn } = useTryOnRun(route.params);
  const [cancelling, setCancelling] = useState(false);

  // With the job's id in its address, a reloaded page finds the job again.
  const tryOnId = tryOn?.id;
  useEffect(() => {
    if (tryOnId) navigation.setParams({ tryOnId });
  }, [navigation, tryOnId]);

  useEffect(() => {
    if (step.name === 'cancelled') navigation.goBack();
    if (step.name === 'succeeded') {
      haptics.success();
      navigation.replace('Result', { tryOnId: step.tryOnId });
    }
    if (step.name !== 'failed') return;
    haptics.error();
    const cure = CURES[errorCode(step.error)];
    if (!cure) return;
    refresh('credits', 'me');
    toastError(step.error);
    navigation.replace(cure);
  }, [navigation, step]);

  async function cancel(): Promise<void> {
    setCancelling(true);
    await run.cancel().catch((error: unknown) => {
      toastError(error);
      void run.start();
    });
    setCancelling(false);
  }

  if (step.name === 'failed') {
    const source = order && 'source' in order.wear ? order.wear.source : 'gallery';
    return <Failure {...step} garments={garments} source={source} onRetry={(category) => run.start(category)} />;
  }
  if (step.name === 'choosing') {
    return <GarmentChoice garment={garments[0]} onChoose={(category) => run.start(category)} />;
  }

  const footer = (
    <>
      <Button kind="outline" label={t('common.cancel')} busy={cancelling} onPress={cancel} />
      <FinePrint>{t('generating.cancelHint')}</FinePrint>
    </>
  );
  return (
    <Page footer={footer}>
      <View style={styles.middle}>
        <Ingredients
          photo={!tryOn || tryOn.bodyPhotoId === photo?.id ? photo?.thumbnailUrl : tryOn.beforeUrl}
          garments={picturesOf(order?.wear, garments, t)}
        />
        <Progress title={t(step.name === 'reading' ? 'generating.reading' : 'generating.title')} />
        {step.name === 'generating' && <ErrorNotice error={step.interruption} />}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center', gap: space.xl } });
