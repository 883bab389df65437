import type { TextStyle } from 'react-native';

// Each weight is its own family: the PostScript name resolves on both iOS and Android.
export const fontFamilies = {
  regular: 'NotoSans-Regular',
  semiBold: 'NotoSans-SemiBold',
  bold: 'NotoSans-Bold',
};

export const typography = {
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 36 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 22 },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
  },
  axis: { fontFamily: fontFamilies.regular, fontSize: 11, lineHeight: 16 },
  micro: { fontFamily: fontFamilies.bold, fontSize: 10.5, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

/** Limits the system font scale of text in a control that cannot grow, such as a tab. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export type TypographyVariant = keyof typeof typography;
