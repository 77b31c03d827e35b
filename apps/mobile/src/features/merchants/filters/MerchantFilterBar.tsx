import { type ReactElement, useState } from 'react';

import { FilterBar, formatAreaSelection } from '@/components';
import { Chip, IconButton } from '@/design-system';
import { useLocationRequest } from '@/features/location';
import { useCatalog } from '@/services/catalog';

import type { MerchantFilters } from './merchant-filters';
import { type FilterSheetScope, MerchantFilterSheet } from './MerchantFilterSheet';

interface MerchantFilterBarProps {
  filters: MerchantFilters;
  onChange: (changes: Partial<MerchantFilters>) => void;
}

export function MerchantFilterBar({ filters, onChange }: MerchantFilterBarProps): ReactElement {
  const catalog = useCatalog();
  const { isLocating } = useLocationRequest();
  const [sheetScope, setSheetScope] = useState<FilterSheetScope>();
  const { categoryId, areaIds, radiusKm, openNow } = filters;
  const isNearest = filters.sort === 'nearest';

  return (
    <>
      <FilterBar
        trailing={<IconButton icon="options-outline" label="筛选" onPress={() => setSheetScope('all')} />}
      >
        <Chip
          hasCaret
          label={catalog.findCategory(categoryId)?.name ?? '行业'}
          isSelected={categoryId !== undefined}
          onPress={() => setSheetScope('category')}
        />
        <Chip
          hasCaret
          label={formatAreaSelection(catalog, areaIds)}
          isSelected={areaIds.length > 0}
          onPress={() => setSheetScope('area')}
        />
        {radiusKm && (
          <Chip hasCaret isSelected label={`${radiusKm}km 内`} onPress={() => setSheetScope('area')} />
        )}
        <Chip
          role="checkbox"
          label={isLocating ? '正在定位…' : '离我最近'}
          isSelected={isNearest}
          onPress={() => onChange({ sort: isNearest ? 'default' : 'nearest' })}
        />
        <Chip
          role="checkbox"
          label="营业中"
          isSelected={openNow}
          onPress={() => onChange({ openNow: !openNow })}
        />
      </FilterBar>
      {sheetScope && (
        <MerchantFilterSheet
          scope={sheetScope}
          filters={filters}
          onApply={onChange}
          onClose={() => setSheetScope(undefined)}
        />
      )}
    </>
  );
}
