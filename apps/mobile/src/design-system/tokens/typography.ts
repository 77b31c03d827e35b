/** A weight is chosen by family, because Android does not map `fontWeight` to embedded font files. */
export const FONT_FAMILIES = {
  regular: 'NotoSansSC-Regular',
  medium: 'NotoSansSC-Medium',
  bold: 'NotoSansSC-Bold',
  numeric: 'Poppins-SemiBold',
  khmer: 'NotoSansKhmer-Bold',
};

export type FontName = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontSize: 28, lineHeight: 36, font: 'bold' },
  title: { fontSize: 20, lineHeight: 28, font: 'bold' },
  heading: { fontSize: 16, lineHeight: 24, font: 'bold' },
  article: { fontSize: 16, lineHeight: 27, font: 'regular' },
  body: { fontSize: 15, lineHeight: 22, font: 'regular' },
  caption: { fontSize: 13, lineHeight: 19, font: 'regular' },
  micro: { fontSize: 11, lineHeight: 16, font: 'regular' },
} satisfies Record<string, { fontSize: number; lineHeight: number; font: FontName }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 1.4;
