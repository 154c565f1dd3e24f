import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { FONTS, type Font } from '../theme/fonts';
import { useColors } from '../theme/ThemeScope';

// Large type has a lower scale limit, as in the systems' own text styles.
export const TEXT_VARIANTS = {
  display: { font: 'serif', fontSize: 44, lineHeight: 52, maxScale: 1.2 },
  title: { font: 'serif', fontSize: 32, lineHeight: 39, maxScale: 1.3 },
  step: { font: 'serifSemibold', fontSize: 28, lineHeight: 38, maxScale: 1.5 },
  subtitle: { font: 'serif', fontSize: 25, lineHeight: 31, maxScale: 1.5 },
  heading: { font: 'serif', fontSize: 20, lineHeight: 26, maxScale: 1.7 },
  cardTitle: { font: 'serif', fontSize: 18, lineHeight: 23, maxScale: 1.8 },
  label: { font: 'semibold', fontSize: 16, lineHeight: 21, maxScale: 2 },
  body: { font: 'regular', fontSize: 15, lineHeight: 22, maxScale: 2 },
  caption: { font: 'regular', fontSize: 13, lineHeight: 18, maxScale: 2 },
  badge: { font: 'bold', fontSize: 12, lineHeight: 16, maxScale: 2 },
  tab: { font: 'semibold', fontSize: 11, lineHeight: 14, maxScale: 1.1 },
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorToken;
  font?: Font;
}

/** A nested `Text` inherits nothing: give it the same `variant` as its parent. */
export function Text({ variant = 'body', color = 'text', font, style, ...props }: TextProps) {
  const colors = useColors();
  const { font: variantFont, fontSize, lineHeight, maxScale } = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        { color: colors[color], fontFamily: FONTS[font ?? variantFont], fontSize, lineHeight },
        style,
      ]}
      {...props}
    />
  );
}
