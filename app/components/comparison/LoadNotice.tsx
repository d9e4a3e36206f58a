import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { radius, shadow, space } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { Appear } from '../Appear';
import { Button } from '../Button';
import { Text } from '../Text';

/** Most loads are over by then, and a spinner would only flash. */
const PATIENCE_MS = 400;

/** Lies over the stage while a picture loads, or after it has failed. */
export function LoadNotice({ failed, onRetry }: { failed: boolean; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const online = useOnline();
  return (
    <View style={styles.cover} pointerEvents="box-none">
      {failed ? (
        <View role="alert" style={styles.card}>
          <Text variant="strong" centered maxFontSizeMultiplier={1.5}>
            {t(online ? 'comparison.loadFailed' : 'errors.offline')}
          </Text>
          <Button compact icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </View>
      ) : (
        <Appear delay={PATIENCE_MS} style={styles.disc}>
          <ActivityIndicator color={colors.onScrim} aria-label={t('common.loading')} />
        </Appear>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', padding: space.md },
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadow.floating,
  },
  disc: { padding: space.md, borderRadius: radius.pill, backgroundColor: colors.scrim },
}));
