import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { useContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pageWidth, space } from '../constants/theme';
import { makeStyles } from '../hooks/useTheme';
import { PageHeader, type HeaderProps } from './PageHeader';

interface Props extends HeaderProps {
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Without it the content fills the page, edge to edge. */
  scroll?: boolean;
  wide?: boolean;
  children: ReactNode;
}

export function Page({ footer, scroll = true, wide, children, ...header }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  const [viewHeight, setViewHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const runsUnderFooter = !scroll || (viewHeight > 0 && contentHeight - space.gutter > viewHeight);

  const column = [styles.column, { maxWidth: wide ? pageWidth.wide : pageWidth.reading }];
  const clearance = {
    paddingTop: insets.top,
    paddingBottom: inTab ? 0 : insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.fill, clearance]}>
        <View style={column}>
          <PageHeader leading={inTab ? null : undefined} {...header} />
        </View>
        {scroll ? (
          <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}
            onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => setContentHeight(height)}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {footer && <View style={[column, styles.footer, runsUnderFooter && styles.ruled]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.lg, padding: space.gutter, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
  ruled: { borderColor: colors.fill },
}));
