import type { ReactElement, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { cn } from '@/utils/cn';

import { usePalette } from '../theme';
import { FONT_FAMILIES, type FontName, MAX_FONT_SCALE, TEXT_VARIANTS } from '../tokens/typography';

/** `maxLength` is left out because it breaks pinyin composition on iOS: show a counter and validate on submit. */
export interface TextInputProps extends Omit<NativeTextInputProps, 'maxLength'> {
  ref?: Ref<NativeTextInput>;
  font?: FontName;
}

export type TextInputHandle = NativeTextInput;

/** A bare themed input. `TextField` and `SearchField` add the frame. */
export function TextInput({ font = 'regular', className, style, ...props }: TextInputProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette['foreground-muted']}
      cursorColor={palette.primary}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={cn('min-h-11 min-w-0 p-0', className)}
      style={[
        {
          fontFamily: FONT_FAMILIES[font],
          fontSize: TEXT_VARIANTS.body.fontSize,
          color: palette.foreground,
          includeFontPadding: false,
        },
        style,
      ]}
      {...props}
    />
  );
}
