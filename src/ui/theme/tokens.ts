import { StyleSheet } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { field: 14, card: 20, sheet: 28, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const TRANSITION_DURATION_MS = 200;

/** Equal to the font's PostScript name, which iOS uses, and to its file name, which Android uses. */
const SERIF_FONT = 'Fraunces-SemiBold';

export const typography = StyleSheet.create({
  figure: { fontFamily: SERIF_FONT, fontSize: 40, lineHeight: 46 },
  largeTitle: { fontFamily: SERIF_FONT, fontSize: 32, lineHeight: 38 },
  nameTitle: { fontFamily: SERIF_FONT, fontSize: 27, lineHeight: 33 },
  title: { fontFamily: SERIF_FONT, fontSize: 22, lineHeight: 28 },
  smallTitle: { fontFamily: SERIF_FONT, fontSize: 19, lineHeight: 25 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});

export type TextVariant = keyof typeof typography;
