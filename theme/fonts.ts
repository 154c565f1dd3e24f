/** One family per weight, named by PostScript name, because Android cannot synthesize weights. */
export const FONTS = {
  serif: 'Fraunces-Bold',
  serifSemibold: 'Fraunces-SemiBold',
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
} as const;

export type Font = keyof typeof FONTS;
