import { type ReactElement, type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Text, TextInput, type TextInputProps } from '@/design-system';
import { cn } from '@/utils/cn';
import { countCharacters } from '@/utils/text';

import { FieldFrame } from './FieldFrame';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}

interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, TextInputProps {
  /** `outlined` stands alone. `row`, which shows the label, and `plain` go in a `ListCard`. */
  variant?: 'outlined' | 'row' | 'plain';
  /** Shows a counter. The form's schema enforces the limit. */
  maxCharacterCount?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  variant = 'outlined',
  maxCharacterCount,
  leading,
  trailing,
  className,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref: fieldRef, onChange, onBlur } = field;
  const value: string = field.value ?? '';
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(value);
  const counter = maxCharacterCount !== undefined && (
    <Text
      variant="micro"
      color={characterCount > maxCharacterCount ? 'danger' : 'foreground-muted'}
      className={cn('text-right', inputProps.multiline && 'pb-2.5')}
    >
      {`${characterCount}/${maxCharacterCount}`}
    </Text>
  );

  return (
    <FieldFrame
      fieldRef={fieldRef}
      error={fieldState.error?.message}
      rowLabel={variant === 'row' ? label : undefined}
    >
      <View
        className={cn(
          variant === 'outlined' && [
            'rounded-input border border-border bg-surface px-4',
            isFocused && 'border-primary',
            fieldState.invalid && 'border-danger',
          ],
        )}
      >
        <View className="flex-row items-center gap-3">
          {leading}
          <TextInput
            aria-label={label}
            placeholder={label}
            value={value}
            onChangeText={onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur();
            }}
            className={cn('flex-1', inputProps.multiline ? 'min-h-32 py-3.5' : 'min-h-[52px]', className)}
            {...inputProps}
          />
          {!inputProps.multiline && counter}
          {trailing}
        </View>
        {inputProps.multiline && counter}
      </View>
    </FieldFrame>
  );
}
