import { type ReactElement, useState } from 'react';

import { Chip, OptionSheet } from '@/design-system';
import { toEntryOptions, useCatalog } from '@/services/catalog';
import { selectCity, useCityId } from '@/store/user-location.store';

/** A chip that shows and changes the selected city. */
export function CitySelect(): ReactElement | null {
  const catalog = useCatalog();
  const city = catalog.findCity(useCityId());
  const [isOpen, setIsOpen] = useState(false);

  if (!city) return null;
  return (
    <>
      <Chip hasCaret label={city.name} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isOpen={isOpen}
        title="选择城市"
        options={toEntryOptions(catalog.directoryCities)}
        value={city.id}
        onChange={selectCity}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
