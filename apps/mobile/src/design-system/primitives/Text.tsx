import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { usePalette } from '../theme';
import type { ColorName } from '../tokens/palette';
import {
  FONT_FAMILIES,
  type FontName,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
} from '../tokens/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Overrides the variant's font. */
  font?: FontName;
  color?: ColorName;
}

/** A nested `Text` inherits nothing: repeat the variant. */
export function Text({
  variant = 'body',
  font,
  color = 'foreground',
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  const { fontSize, lineHeight, font: variantFont } = TEXT_VARIANTS[variant];
  const fontFamily = FONT_FAMILIES[font ?? variantFont];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ fontFamily, fontSize, lineHeight, color: palette[color], includeFontPadding: false }, style]}
      {...props}
    />
  );
}
