import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { ChipGroup, RadioChips, Sheet } from '@/design-system';
import { toEntryOptions } from '@/services/catalog';
import { joinLabels } from '@/utils/text';

import { FieldFrame } from './FieldFrame';
import { PickerRow } from './PickerRow';
import type { FieldProps } from './TextField';
import { FilterGroup } from '../filters/FilterGroup';

interface GroupedSelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  groups: { name: string; items: { id: string; name: string }[] }[];
}

/** A row of a `ListCard` that picks one item from titled groups of chips. Its value is the item's id. */
export function GroupedSelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  groups,
}: GroupedSelectFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref: fieldRef, value, onChange } = field;
  const [isOpen, setIsOpen] = useState(false);
  const selectedGroup = groups.find(({ items }) => items.some(({ id }) => id === value));
  const selectedItem = selectedGroup?.items.find(({ id }) => id === value);

  function selectItem(id: string): void {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <FieldFrame fieldRef={fieldRef} error={fieldState.error?.message} rowLabel={label}>
      <PickerRow
        label={label}
        valueLabel={joinLabels(selectedGroup?.name, selectedItem?.name)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        {groups.map((group) => (
          <FilterGroup key={group.name} title={group.name}>
            <ChipGroup>
              <RadioChips options={toEntryOptions(group.items)} value={value} onChange={selectItem} />
            </ChipGroup>
          </FilterGroup>
        ))}
      </Sheet>
    </FieldFrame>
  );
}
