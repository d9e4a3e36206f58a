import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Appear } from '../components/Appear';
import { Button } from '../components/Button';
import { FinderScene, TryOnScene, WardrobeScene } from '../components/drawings/scenes';
import { FinePrint } from '../components/FinePrint';
import { Page } from '../components/Page';
import { Text } from '../components/Text';
import { LANGUAGE_NAMES } from '../constants/languages';
import { radius, space } from '../constants/theme';
import { useIsRtl } from '../hooks/useIsRtl';
import { makeStyles } from '../hooks/useTheme';
import { currentLocale } from '../services/i18n';
import { useSettings } from '../services/settings';
import type { ScreenProps } from '../types/navigation';

const SLIDES = [
  { name: 'tryOn', Scene: TryOnScene },
  { name: 'finder', Scene: FinderScene },
  { name: 'wardrobe', Scene: WardrobeScene },
] as const;

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const rightToLeft = useIsRtl();
  const [{ index, step }, setSlide] = useState({ index: 0, step: 0 });
  const { name, Scene } = SLIDES[index];

  function show(next: number): void {
    if (next < 0) return;
    if (next < SLIDES.length) return setSlide({ index: next, step: next - index });
    useSettings.setState({ onboarded: true });
    navigation.navigate('SignIn');
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-24, 24])
    .onEnd(({ translationX }) => show(index + Math.sign(translationX) * (rightToLeft ? 1 : -1)));

  return (
    <Page
      leading={
        <Button
          compact
          kind="outline"
          icon="translate"
          label={LANGUAGE_NAMES[currentLocale()]}
          accessibilityHint={t('profile.language')}
          onPress={() => navigation.navigate('Language')}
        />
      }
      actions={<Button compact kind="plain" label={t('common.skip')} onPress={() => show(SLIDES.length)} />}
      footer={<Button label={t('common.continue')} onPress={() => show(index + 1)} />}
    >
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} aria-live="polite" style={styles.slide}>
          <Appear key={name} fromX={step * (rightToLeft ? -space.gutter : space.gutter)} style={styles.slide}>
            <Scene style={styles.scene} />
            <View style={styles.words}>
              <Text variant="pageTitle" centered>
                {t(`onboarding.${name}.title`)}
              </Text>
              <Text color="secondary" centered>
                {t(`onboarding.${name}.text`)}
              </Text>
            </View>
          </Appear>
          <View style={styles.dots}>
            {SLIDES.map((slide) => (
              <View key={slide.name} style={[styles.dot, slide.name === name && styles.current]} />
            ))}
          </View>
        </View>
      </GestureDetector>
      <FinePrint>{`${t('common.privacy')} ${t('common.disclaimer')}`}</FinePrint>
    </Page>
  );
}

const useStyles = makeStyles((colors) => ({
  slide: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
  scene: { flexGrow: 1, minHeight: 160, maxHeight: 460, borderRadius: 28 },
  words: { minHeight: 104, justifyContent: 'center', gap: space.sm },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.border },
  current: { width: 24, backgroundColor: colors.primary },
}));
