import { Platform, type TextStyle, type ViewStyle } from 'react-native';

export const lightColors = {
  primary: '#0070EB',
  onPrimary: '#FFFFFF',
  primaryText: '#0056B3',
  primaryTint: '#F0F7FF',
  page: '#FFFFFF',
  card: '#FFFFFF',
  well: '#F8F9FA',
  fill: '#F0F0F0',
  title: '#1A1A1A',
  text: '#333333',
  secondary: '#666666',
  border: '#E0E0E0',
  success: '#2E7D32',
  favorite: '#E5484D',
  destructive: '#C82333',
  destructiveTint: '#FFF5F5',
  tip: '#FFF9E6',
  tipBorder: '#FFE4B5',
  /** These three lie on or behind pictures, and so are the same in the dark. */
  scrim: 'rgba(0, 0, 0, 0.6)',
  onScrim: '#FFFFFF',
  backdrop: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  primaryText: '#6CB4FF',
  primaryTint: '#10263F',
  page: '#000000',
  card: '#1C1C1E',
  well: '#141416',
  fill: '#2C2C2E',
  title: '#FFFFFF',
  text: '#EBEBF0',
  secondary: '#A8A8B0',
  border: '#38383A',
  success: '#7BD88F',
  favorite: '#FF6B6B',
  destructive: '#FF7B72',
  destructiveTint: '#331515',
  tip: '#2B2410',
  tipBorder: '#5A4A1A',
};

/** Colours of the drawings in onboarding and the pose guide. */
export const drawingColors = {
  wall: '#E6F1FF',
  skin: '#D9A07B',
  hair: '#3B2A24',
  plainTop: '#C5CCD6',
  trousers: '#34445E',
  coral: '#FF7A6B',
  mustard: '#F2B441',
  green: '#3FAE8C',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 40 } as const;
export const radius = { picture: 8, field: 12, card: 16, pill: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;
export const pageWidth = { reading: 560, wide: 1120 } as const;
export const PRESSED_OPACITY = 0.6;

export const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, sans-serif',
});

export const type = {
  pageTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  headline: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  rowTitle: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export const shadow = {
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.07)' },
  floating: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.18)' },
  onPicture: { boxShadow: '0 0 0 1px rgba(0, 0, 0, 0.12), 0 2px 8px rgba(0, 0, 0, 0.25)' },
} as const satisfies Record<string, ViewStyle>;
