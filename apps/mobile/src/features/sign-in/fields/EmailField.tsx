import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type FieldProps, TextField } from '@/components';
import { Icon } from '@/design-system';

export function EmailField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      keyboardType="email-address"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="mail-outline" size={18} color="foreground-muted" />}
      {...props}
    />
  );
}
