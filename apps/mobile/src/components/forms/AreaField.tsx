import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { ChipGroup, RadioChips, Sheet } from '@/design-system';
import { useCatalog } from '@/services/catalog';
import { joinLabels } from '@/utils/text';

import { FilterGroup } from '../filters/FilterGroup';
import { FieldFrame } from './FieldFrame';
import { PickerRow } from './PickerRow';
import type { FieldProps } from './TextField';

/** A row of a `ListCard` that picks an area of any city. Its value is the area's id. */
export function AreaField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref: fieldRef, value, onChange } = field;
  const catalog = useCatalog();
  const [isOpen, setIsOpen] = useState(false);
  const selectedArea = catalog.findArea(value);

  function selectArea(areaId: string): void {
    setIsOpen(false);
    onChange(areaId);
  }

  return (
    <FieldFrame fieldRef={fieldRef} error={fieldState.error?.message} rowLabel={label}>
      <PickerRow
        label={label}
        valueLabel={joinLabels(selectedArea?.city.name, selectedArea?.name)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        {catalog.directoryCities.map((city) => (
          <FilterGroup key={city.id} title={city.name}>
            <ChipGroup>
              <RadioChips
                options={city.areas.map((area) => ({ value: area.id, label: area.name }))}
                value={value}
                onChange={selectArea}
              />
            </ChipGroup>
          </FilterGroup>
        ))}
      </Sheet>
    </FieldFrame>
  );
}
