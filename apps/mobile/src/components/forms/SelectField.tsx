import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { type Option, OptionSheet } from '@/design-system';

import { FieldFrame } from './FieldFrame';
import { PickerRow } from './PickerRow';
import type { FieldProps } from './TextField';

interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option<unknown>[];
}

/** A row of a `ListCard` that picks one option in a sheet. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: SelectFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref: fieldRef, value, onChange } = field;
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  return (
    <FieldFrame fieldRef={fieldRef} error={fieldState.error?.message} rowLabel={label}>
      <PickerRow label={label} valueLabel={selectedLabel} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isOpen={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}
