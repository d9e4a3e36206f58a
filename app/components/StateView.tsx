import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, type ColorName } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface Props {
  icon: IconName;
  color?: ColorName;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a page that is empty, has failed or needs something. */
export function StateView({ icon, color, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.state} aria-live="polite">
      <IconDisc name={icon} size={88} color={color} />
      <Text variant="section" centered style={styles.wide}>
        {title}
      </Text>
      {message && (
        <Text color="secondary" centered style={styles.wide}>
          {message}
        </Text>
      )}
      {children && <View style={[styles.wide, styles.actions]}>{children}</View>}
    </View>
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={useTheme().colors.primaryText} aria-label={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, paddingVertical: space.xl },
  wide: { width: '100%', maxWidth: 340 },
  actions: { gap: space.md, marginTop: space.sm },
});
