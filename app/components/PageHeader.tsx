import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '../constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title?: string;
  /** Takes the place of the back button; null leaves it empty. */
  leading?: ReactNode;
  actions?: ReactNode;
}

function BackButton(): ReactElement | null {
  const navigation = useNavigation();
  const { t } = useTranslation();
  if (!navigation.canGoBack()) return null;
  return <IconButton icon="chevron-left" fill="fill" label={t('common.back')} onPress={() => navigation.goBack()} />;
}

export function PageHeader({ title, leading = <BackButton />, actions }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{leading}</View>
      {title && (
        <Text variant="section" centered numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.end]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TARGET + 2 * space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  side: { flexGrow: 1, flexShrink: 0, flexBasis: 0, minWidth: TARGET, flexDirection: 'row', alignItems: 'center' },
  end: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
