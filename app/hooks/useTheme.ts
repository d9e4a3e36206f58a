import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from '../constants/theme';

export function useTheme(): { colors: Colors; dark: boolean } {
  const dark = useColorScheme() === 'dark';
  return { colors: dark ? darkColors : lightColors, dark };
}

/** Builds a style sheet once for light and once for dark, and gives the hook that picks between them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(lightColors));
  const dark = StyleSheet.create(build(darkColors));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
