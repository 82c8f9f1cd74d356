/** Each name is both the file name (Android) and the PostScript name (iOS). */
export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TEXT_VARIANTS = {
  caption: { font: FONTS.regular, size: 12, lineHeight: 16 },
  captionStrong: { font: FONTS.semiBold, size: 12, lineHeight: 16 },
  detail: { font: FONTS.regular, size: 13, lineHeight: 18 },
  label: { font: FONTS.semiBold, size: 13, lineHeight: 18 },
  body: { font: FONTS.regular, size: 15, lineHeight: 22 },
  bodyStrong: { font: FONTS.semiBold, size: 15, lineHeight: 20 },
  headline: { font: FONTS.semiBold, size: 17, lineHeight: 22 },
  title: { font: FONTS.semiBold, size: 22, lineHeight: 28 },
  largeTitle: { font: FONTS.bold, size: 30, lineHeight: 38 },
  display: { font: FONTS.bold, size: 46, lineHeight: 54 },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Limit of the system text size. iOS goes beyond 3, where single words no longer fit a row. */
export const MAX_FONT_SCALE = 2;
/** Limit of the system text size for controls that share one row. */
export const COMPACT_FONT_SCALE = 1.3;
