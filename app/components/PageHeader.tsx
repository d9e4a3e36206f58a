import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, TARGET } from '../constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const NARROW_WIDTH = 360;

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

/** The two sides share the free room equally, which centres the title, but never get less than their content. */
function Side({ end, children }: { end?: boolean; children: ReactNode }): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View style={[styles.side, end && styles.end, { minWidth: Math.max(TARGET, width) }]}>
      <View style={styles.content} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {children}
      </View>
    </View>
  );
}

export function PageHeader({ title, leading = <BackButton />, actions }: HeaderProps): ReactElement {
  const variant = useWindowDimensions().width < NARROW_WIDTH ? 'rowTitle' : 'section';
  return (
    <View style={styles.header}>
      <Side>{leading}</Side>
      {title && (
        <Text
          variant={variant}
          role="heading"
          centered
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <Side end>{actions}</Side>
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
  side: { flexGrow: 1, flexShrink: 0, flexBasis: 0, flexDirection: 'row' },
  content: { flexDirection: 'row', alignItems: 'center' },
  end: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
