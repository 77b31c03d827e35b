import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldFrame, type FieldProps, FilterGroup, PickerRow } from '@/components';
import { Button, ChipGroup, type Option, RadioChips, Sheet } from '@/design-system';
import { joinLabels } from '@/utils/text';

import type { Rooms } from './listing-form';

const ROOM_GROUPS: { name: keyof Rooms; title: string; options: Option<number>[] }[] = [
  { name: 'bedrooms', title: '卧室', options: buildCountOptions('单间', '室', 10) },
  { name: 'livingRooms', title: '客厅', options: buildCountOptions('无客厅', '厅', 3) },
  { name: 'bathrooms', title: '卫生间', options: buildCountOptions('公用卫生间', '卫', 8) },
];

function buildCountOptions(zeroLabel: string, unit: string, maxCount: number): Option<number>[] {
  return Array.from({ length: maxCount + 1 }, (_, value) => ({
    value,
    label: value === 0 ? zeroLabel : `${value}${unit}`,
  }));
}

/** Picks the room counts in a sheet. Pressing a chosen count again clears it. */
export function RoomsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  placeholder,
}: FieldProps<Values, Output> & { placeholder: string }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref: fieldRef, onChange } = field;
  const rooms: Rooms = field.value;
  const [isOpen, setIsOpen] = useState(false);
  const chosenLabels = ROOM_GROUPS.map(
    (group) => group.options.find(({ value }) => value === rooms[group.name])?.label,
  );

  return (
    <FieldFrame fieldRef={fieldRef} error={fieldState.error?.message} rowLabel={label}>
      <PickerRow
        label={label}
        valueLabel={joinLabels(...chosenLabels)}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={label}
        footer={<Button label="完成" className="flex-1" onPress={() => setIsOpen(false)} />}
        onClose={() => setIsOpen(false)}
      >
        {ROOM_GROUPS.map((group) => (
          <FilterGroup key={group.name} title={group.title}>
            <ChipGroup>
              <RadioChips
                options={group.options}
                value={rooms[group.name]}
                onChange={(count) =>
                  onChange({ ...rooms, [group.name]: count === rooms[group.name] ? undefined : count })
                }
              />
            </ChipGroup>
          </FilterGroup>
        ))}
      </Sheet>
    </FieldFrame>
  );
}
