import { type ReactElement, useState } from 'react';

import { ANY_OPTION, FilterBar, formatAreaSelection, SelectFilter } from '@/components';
import { Chip, RadioChips } from '@/design-system';
import { useLocationRequest } from '@/features/location';
import { useCatalog } from '@/services/catalog';

import { getDealLabel, PROPERTY_TYPE_OPTIONS } from '../listing';
import { formatBudget, hasBudget } from './budget';
import { BEDROOM_OPTIONS, canFilterByBedrooms, listSortOptions } from './listing-filters';
import { type FilterScope, ListingFilterSheet } from './ListingFilterSheet';
import type { ListingFilterProps } from './use-listing-filters';

/** On the map, the bar also switches between rentals and sales, and has no sort. */
export function ListingFilterBar({
  filters,
  isOnMap = false,
  onChange,
}: ListingFilterProps & { isOnMap?: boolean }): ReactElement {
  const catalog = useCatalog();
  const { isLocating } = useLocationRequest();
  const [sheetScope, setSheetScope] = useState<FilterScope>();
  const { source, deal, city, areaIds, propertyType, bedrooms, sort } = filters;
  const variant = isOnMap ? 'floating' : 'subtle';
  const dealOptions = (['rent', 'sale'] as const).map((value) => ({
    value,
    label: getDealLabel(source, value),
  }));
  const areaLabel =
    (areaIds.length === 0 && catalog.findCity(city)?.name) || formatAreaSelection(catalog, areaIds);
  const bedroomLabel = bedrooms.map((count) => BEDROOM_OPTIONS[count]?.label).join('/') || '卧室';

  function renderSheetChip(scope: FilterScope, label: string, isSelected: boolean): ReactElement {
    return (
      <Chip
        hasCaret
        variant={variant}
        label={label}
        isSelected={isSelected}
        onPress={() => setSheetScope(scope)}
      />
    );
  }

  function changeDeal(nextDeal: typeof deal): void {
    if (nextDeal !== deal) onChange({ deal: nextDeal, minPriceUsd: undefined, maxPriceUsd: undefined });
  }

  return (
    <>
      <FilterBar>
        {isOnMap && <RadioChips variant={variant} options={dealOptions} value={deal} onChange={changeDeal} />}
        {source !== 'agency' && (
          <SelectFilter
            label="租售"
            options={[ANY_OPTION, ...dealOptions]}
            value={deal}
            onChange={changeDeal}
          />
        )}
        {renderSheetChip('area', areaLabel, areaIds.length > 0)}
        <SelectFilter
          variant={variant}
          label="类型"
          options={[ANY_OPTION, ...PROPERTY_TYPE_OPTIONS]}
          value={propertyType}
          onChange={(value) => onChange({ propertyType: value })}
        />
        {renderSheetChip('budget', formatBudget(filters), hasBudget(filters))}
        {canFilterByBedrooms(propertyType) && renderSheetChip('bedrooms', bedroomLabel, bedrooms.length > 0)}
        {!isOnMap && (
          <SelectFilter
            label={isLocating ? '正在定位…' : '排序'}
            options={listSortOptions(source === 'agency')}
            value={sort}
            onChange={(value) => onChange({ sort: value })}
          />
        )}
      </FilterBar>
      {sheetScope && (
        <ListingFilterSheet
          scope={sheetScope}
          filters={filters}
          onChange={onChange}
          onClose={() => setSheetScope(undefined)}
        />
      )}
    </>
  );
}
