import { Platform, type TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, card: 14, lg: 16, xl: 24, xxl: 32 };

export const radius = { tile: 8, input: 12, button: 14, card: 16, sheet: 20, pill: 999 };

export const sizes = {
  touchTarget: Platform.OS === 'android' ? 48 : 44,
  header: 56,
  button: 50,
  row: 48,
  iconTile: 30,
  thumbnail: 64,
  addButton: 60,
  tabBar: 62,
  tabBarMargin: 18,
};

export const shadows = {
  floating: '0 4px 18px rgba(23, 17, 13, 0.22)',
};

export const fonts = {
  serif: 'SourceSerif4_400Regular',
  serifItalic: 'SourceSerif4_400Regular_Italic',
  serifBold: 'SourceSerif4_600SemiBold',
};

/** The largest text scale inside bars and badges whose size is fixed. */
export const FIXED_SIZE_FONT_SCALE = 1.2;

export const typography = {
  tabTitle: { fontFamily: fonts.serifBold, fontSize: 30 },
  stackTitle: { fontFamily: fonts.serifBold, fontSize: 24 },
  pageTitle: { fontFamily: fonts.serifBold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fonts.serifBold, fontSize: 21, lineHeight: 28 },
  cardTitle: { fontFamily: fonts.serifBold, fontSize: 18, lineHeight: 24 },
  score: { fontFamily: fonts.serifBold, fontSize: 28, lineHeight: 36 },
  largeScore: { fontFamily: fonts.serifBold, fontSize: 46, lineHeight: 56 },
  article: { fontFamily: fonts.serif, fontSize: 17, lineHeight: 26 },
  quote: { fontFamily: fonts.serifItalic, fontSize: 17, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  smallLabel: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} satisfies Record<string, TextStyle>;
