import { StyleSheet } from 'react-native';
import { darkColors, lightColors, useIsDark, type Colors } from './colors';

/** Returns a hook that gives the style sheet for the current colour scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(define(lightColors));
  const darkStyles = StyleSheet.create(define(darkColors));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
