import { type ReactElement, useState } from 'react';

import { ANY_OPTION, AreaChips, FilterGroup } from '@/components';
import { Button, ChipGroup, RadioChips, Sheet, SwitchRow } from '@/design-system';
import { useCatalog } from '@/services/catalog';
import { useCityId, useSavedLocation } from '@/store/user-location.store';

import { useMerchantCountsQuery } from '../queries';
import { CategoryChips } from './CategoryChips';
import { DEFAULT_FILTERS, type MerchantFilters, RADII_KM } from './merchant-filters';

const SHEET_TITLES = { all: '筛选', category: '选择行业', area: '选择范围' };
const RADIUS_OPTIONS = [
  ANY_OPTION,
  ...RADII_KM.map((radiusKm) => ({ value: radiusKm, label: `${radiusKm}km` })),
];
const SORT_OPTIONS = [
  { value: 'default', label: '默认' },
  { value: 'nearest', label: '离我最近' },
] as const;

export type FilterSheetScope = keyof typeof SHEET_TITLES;

interface MerchantFilterSheetProps {
  scope: FilterSheetScope;
  filters: MerchantFilters;
  onApply: (filters: MerchantFilters) => void;
  onClose: () => void;
}

/** Edits a draft of the filters, with live counts. It is open while it is mounted. */
export function MerchantFilterSheet({
  scope,
  filters,
  onApply,
  onClose,
}: MerchantFilterSheetProps): ReactElement {
  const { directoryCities } = useCatalog();
  const cityId = useCityId();
  const hasLocation = useSavedLocation() !== null;
  const [draft, setDraft] = useState(filters);
  const needsLocation = !hasLocation && (draft.radiusKm !== undefined || draft.sort === 'nearest');
  const counts = useMerchantCountsQuery(hasLocation ? draft : { ...draft, radiusKm: undefined }).data;
  const countLabel = counts ? `查看 ${counts.total} 家商家` : '查看商家';
  const areas = directoryCities
    .filter((city) => draft.allCities || city.id === cityId)
    .flatMap((city) => city.areas)
    .filter(({ id }) => !counts || id in counts.byArea || draft.areaIds.includes(id));

  function updateDraft(changes: Partial<MerchantFilters>): void {
    setDraft({ ...draft, ...changes });
  }

  function resetDraft(): void {
    const changesByScope = {
      all: { ...DEFAULT_FILTERS, query: draft.query, allCities: draft.allCities },
      category: { categoryId: undefined },
      area: { areaIds: [], radiusKm: undefined },
    };
    updateDraft(changesByScope[scope]);
  }

  function applyDraft(): void {
    onClose();
    onApply(draft);
  }

  const footer = (
    <>
      <Button variant="neutral" label="重置" onPress={resetDraft} className="px-8" />
      <Button label={needsLocation ? '开启定位并查看' : countLabel} onPress={applyDraft} className="flex-1" />
    </>
  );

  return (
    <Sheet isOpen title={SHEET_TITLES[scope]} footer={footer} onClose={onClose}>
      {scope !== 'area' && (
        <FilterGroup title="行业">
          <CategoryChips
            categoryId={draft.categoryId}
            startsCollapsed={scope === 'all'}
            onChange={(categoryId) => updateDraft({ categoryId })}
          />
        </FilterGroup>
      )}
      {scope !== 'category' && (
        <>
          <FilterGroup title="区域" hint={areas.length > 0 ? '可多选' : '各区域都没有符合条件的商家'}>
            <AreaChips
              areas={areas}
              selectedIds={draft.areaIds}
              counts={counts?.byArea}
              onChange={(areaIds) => updateDraft({ areaIds })}
            />
          </FilterGroup>
          <FilterGroup title="距离">
            <ChipGroup>
              <RadioChips
                options={RADIUS_OPTIONS}
                value={draft.radiusKm}
                onChange={(radiusKm) => updateDraft({ radiusKm })}
              />
            </ChipGroup>
          </FilterGroup>
        </>
      )}
      {scope === 'all' && (
        <>
          <FilterGroup title="排序">
            <ChipGroup>
              <RadioChips
                options={SORT_OPTIONS}
                value={draft.sort}
                onChange={(sort) => updateDraft({ sort })}
              />
            </ChipGroup>
          </FilterGroup>
          <SwitchRow
            label="只看营业中"
            isOn={draft.openNow}
            onChange={(openNow) => updateDraft({ openNow })}
          />
        </>
      )}
    </Sheet>
  );
}
