import type {TextStyle} from 'react-native';

/** The bundled faces, by their PostScript names. Each has one weight: set no `fontWeight` with them. */
export const FONTS = {
  poster: 'Anton-Regular',
  mono: 'SpaceMono-Regular',
  monoBold: 'SpaceMono-Bold',
  serif: 'DMSerifDisplay-Regular',
  serifItalic: 'DMSerifDisplay-Italic',
} as const;

/** The most that the phone's text size setting enlarges any text. */
export const LARGEST_SCALE = 2;
/** The most for text in a place that cannot grow with it: a bar, a grid or a picture. */
export const TIGHT_SCALE = 1.3;

export const typography = {
  tabTitle: {fontSize: 34, fontWeight: '900', letterSpacing: -0.8},
  figure: {fontSize: 28, fontWeight: '900', letterSpacing: -0.5},
  sheetTitle: {fontSize: 24, fontWeight: '900', letterSpacing: -0.5},
  barTitle: {fontSize: 18, fontWeight: '800'},
  heading: {fontSize: 16, fontWeight: '800'},
  strong: {fontSize: 16, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 23},
  label: {fontSize: 14, fontWeight: '700'},
  secondary: {fontSize: 14, lineHeight: 20},
  caption: {fontSize: 13, fontWeight: '600'},
  overline: {
    fontSize: 11,
    fontWeight: '800',
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
  tag: {
    fontSize: 10,
    fontWeight: '800',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
