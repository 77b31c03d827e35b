import { type ReactElement, useState } from 'react';

import { Chip, type ChipVariant, type Option, OptionSheet } from '@/design-system';

/** The option that turns a filter off. */
export const ANY_OPTION = { value: undefined, label: '不限' };

interface SelectFilterProps<Value> {
  label: string;
  /** The first option is the default, such as 不限; the chip shows `label` for it. */
  options: readonly Option<Value>[];
  value: Value;
  variant?: ChipVariant;
  onChange: (value: Value) => void;
}

/** A chip that picks one option in a sheet. */
export function SelectFilter<Value>({
  label,
  variant,
  ...selection
}: SelectFilterProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const activeOption = selection.options.slice(1).find((option) => option.value === selection.value);
  return (
    <>
      <Chip
        hasCaret
        variant={variant}
        label={activeOption?.label ?? label}
        isSelected={activeOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)} {...selection} />
    </>
  );
}
