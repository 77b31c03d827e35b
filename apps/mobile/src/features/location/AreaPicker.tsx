import type { ReactElement } from 'react';

import { FilterGroup } from '@/components';
import { Chip, ChipGroup, RadioChips } from '@/design-system';
import { toEntryOptions, useCatalog } from '@/services/catalog';
import { saveLocation, selectCity, useCityId } from '@/store/user-location.store';

/** Selects a city, and sets the location to the centre of a district. It needs no map. */
export function AreaPicker({ onPick }: { onPick: () => void }): ReactElement | null {
  const catalog = useCatalog();
  const city = catalog.findCity(useCityId());

  if (!city) return null;
  return (
    <>
      <FilterGroup title="城市">
        <ChipGroup>
          <RadioChips
            variant="solid"
            options={toEntryOptions(catalog.directoryCities)}
            value={city.id}
            onChange={selectCity}
          />
        </ChipGroup>
      </FilterGroup>
      <FilterGroup title="按区域选择" hint="距离从区域中心算起">
        <ChipGroup>
          {city.areas.map(
            ({ id, name, center }) =>
              center && (
                <Chip
                  key={id}
                  label={name}
                  onPress={() => {
                    saveLocation(center, 'manual', city.id);
                    onPick();
                  }}
                />
              ),
          )}
        </ChipGroup>
      </FilterGroup>
    </>
  );
}
