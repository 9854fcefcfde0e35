import { StyleSheet } from 'react-native';

export const fonts = {
  display: 'SpaceGrotesk-SemiBold',
  regular: 'Geist-Regular',
  semibold: 'Geist-SemiBold',
  mono: 'GeistMono-Medium',
};

export const textStyles = StyleSheet.create({
  title: { fontFamily: fonts.display, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  itemTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21 },
  button: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.mono,
    fontSize: 11.5,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  figure: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16 },
});

export type TextVariant = keyof typeof textStyles;
