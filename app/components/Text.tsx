import type { ReactElement } from 'react';
import { Platform, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { fontFamily, type, type ColorName } from '../constants/theme';
import { useIsRtl } from '../hooks/useIsRtl';
import { useTheme } from '../hooks/useTheme';

type Variant = keyof typeof type;

interface Props extends TextProps {
  variant?: Variant;
  color?: ColorName;
  centered?: boolean;
}

const HEADINGS: Variant[] = ['pageTitle', 'headline', 'section'];

/** Centred lines get even lengths, so that no word stands alone on the last. */
const EVEN_LINES = { textBreakStrategy: 'balanced', lineBreakStrategyIOS: 'push-out' } as const;
const EVEN_LINES_IN_BROWSER = Platform.select({ web: { textWrapStyle: 'balance' } });

function defaultColor(variant: Variant): ColorName {
  if (variant === 'secondary' || variant === 'caption') return 'secondary';
  return variant === 'body' ? 'text' : 'title';
}

export function Text({ variant = 'body', color, centered, style, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  // A phone mirrors 'left' by itself; a browser would align each text by its own script.
  const start = useIsRtl() && Platform.OS === 'web' ? 'right' : 'left';
  const look: TextStyle = {
    fontFamily,
    color: colors[color ?? defaultColor(variant)],
    textAlign: centered ? 'center' : start,
    ...(centered && EVEN_LINES_IN_BROWSER),
  };
  return (
    <NativeText
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      style={[type[variant], look, style]}
      {...(centered && EVEN_LINES)}
      {...props}
    />
  );
}
