import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type FieldProps, TextField } from '../forms/TextField';

interface ContactFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps<Values, Output>,
  'label'
> {
  placeholder?: string;
}

/** A row of a `ListCard` for `phoneSchema` or `optionalPhoneSchema`. */
export function PhoneField<Values extends FieldValues, Output>(
  props: ContactFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      variant="row"
      label="电话"
      placeholder="如 012 345 678"
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}

/** A row of a `ListCard` for `telegramSchema`. */
export function TelegramField<Values extends FieldValues, Output>(
  props: ContactFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      variant="row"
      label="Telegram"
      placeholder="选填，@用户名"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
