import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { FilterBar, QueryFilter } from '@/components';
import { BackButton, Chip, TextButton } from '@/design-system';
import { useCatalog } from '@/services/catalog';

import { type MerchantFilters, RADII_KM } from '../filters/merchant-filters';
import { MerchantFilterSheet } from '../filters/MerchantFilterSheet';

interface MerchantMapToolbarProps {
  filters: MerchantFilters;
  onChange: (changes: Partial<MerchantFilters>) => void;
  onOpenList: () => void;
}

export function MerchantMapToolbar({ filters, onChange, onOpenList }: MerchantMapToolbarProps): ReactElement {
  const category = useCatalog().findCategory(filters.categoryId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <View className="flex-row items-center gap-2 px-4 pb-1 pt-1">
        <BackButton variant="floating" />
        <QueryFilter
          variant="floating"
          placeholder="在地图上找商家"
          filters={filters}
          onChange={onChange}
          trailing={
            <TextButton icon="list" label="列表" color="primary" onPress={onOpenList} className="pr-3.5" />
          }
        />
      </View>
      <FilterBar>
        <Chip
          hasCaret
          variant="floating"
          label={category?.name ?? '筛选'}
          isSelected={category !== undefined || filters.areaIds.length > 0}
          onPress={() => setIsSheetOpen(true)}
        />
        {RADII_KM.map((radiusKm) => (
          <Chip
            key={radiusKm}
            role="checkbox"
            variant="floating"
            label={`${radiusKm}km`}
            isSelected={radiusKm === filters.radiusKm}
            onPress={() => onChange({ radiusKm: radiusKm === filters.radiusKm ? undefined : radiusKm })}
          />
        ))}
        <Chip
          role="checkbox"
          variant="floating"
          label="营业中"
          isSelected={filters.openNow}
          onPress={() => onChange({ openNow: !filters.openNow })}
        />
      </FilterBar>
      {isSheetOpen && (
        <MerchantFilterSheet
          scope="all"
          filters={filters}
          onApply={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
