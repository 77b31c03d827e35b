import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Icon, type Option, OptionSheet, Text, Touchable } from '@/design-system';

import { FieldFrame } from './FieldFrame';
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
      <Touchable
        aria-label={`${label}：${selectedLabel ?? '请选择'}`}
        onPress={() => setIsOpen(true)}
        className="min-h-[52px] flex-row items-center gap-2"
      >
        <Text color={selectedLabel ? 'foreground' : 'foreground-muted'} numberOfLines={1} className="flex-1">
          {selectedLabel ?? '请选择'}
        </Text>
        <Icon name="chevron-forward" size={16} color="foreground-muted" />
      </Touchable>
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
