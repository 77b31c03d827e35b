import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type FieldProps, TextField } from '@/components';
import { Icon, Touchable } from '@/design-system';

interface PasswordFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Lets the password manager suggest a password instead of filling in a saved one. */
  isNew?: boolean;
  onSubmitEditing: () => void;
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: PasswordFieldProps<Values, Output>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      placeholder={isNew ? `${props.label}（至少 8 位）` : props.label}
      leading={<Icon name="lock-closed-outline" size={18} color="foreground-muted" />}
      trailing={
        <Touchable
          aria-label={isVisible ? '隐藏密码' : '显示密码'}
          onPress={() => setIsVisible(!isVisible)}
          className="-mr-3 h-11 w-11 items-center justify-center"
        >
          <Icon name={isVisible ? 'eye-outline' : 'eye-off-outline'} color="foreground-muted" />
        </Touchable>
      }
      {...props}
    />
  );
}
