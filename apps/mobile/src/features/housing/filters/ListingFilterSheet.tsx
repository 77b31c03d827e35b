import { type ReactElement, useState } from 'react';

import { AreaChips, FilterGroup } from '@/components';
import { Button, Chip, ChipGroup, RadioChips, Sheet } from '@/design-system';
import { toEntryOptions, useCatalog } from '@/services/catalog';

import type { Deal } from '../listing';
import { useListingCountsQuery } from '../queries';
import { formatBudget, includesBracket, listBrackets, toggleBracket } from './budget';
import { BEDROOM_OPTIONS, type ListingFilters } from './listing-filters';
import type { ListingFilterProps } from './use-listing-filters';

export type FilterScope = 'area' | 'budget' | 'bedrooms';

const SCOPES: Record<FilterScope, { title: string; cleared: Partial<ListingFilters> }> = {
  area: { title: '选择区域', cleared: { areaIds: [] } },
  budget: { title: '预算', cleared: { minPriceUsd: undefined, maxPriceUsd: undefined } },
  bedrooms: { title: '卧室', cleared: { bedrooms: [] } },
};

interface ListingFilterSheetProps extends ListingFilterProps {
  scope: FilterScope;
  onClose: () => void;
}

/** Edits a copy of the filters and counts its matches. Only the confirm button applies it. */
export function ListingFilterSheet({
  scope,
  filters,
  onChange,
  onClose,
}: ListingFilterSheetProps): ReactElement {
  const [draft, setDraft] = useState(filters);
  const counts = useListingCountsQuery(draft).data?.byArea;
  const draftProps: ListingFilterProps = {
    filters: draft,
    onChange: (changes) => setDraft((current) => ({ ...current, ...changes })),
  };

  function applyDraft(): void {
    onClose();
    onChange(draft);
  }

  const footer = (
    <>
      <Button
        variant="neutral"
        label="重置"
        className="px-8"
        onPress={() => draftProps.onChange(SCOPES[scope].cleared)}
      />
      <Button
        label={counts ? formatConfirmLabel(draft, counts) : '确定'}
        className="flex-1"
        onPress={applyDraft}
      />
    </>
  );

  return (
    <Sheet isOpen title={SCOPES[scope].title} footer={footer} onClose={onClose}>
      {scope === 'area' && <AreaGroups counts={counts} {...draftProps} />}
      {scope === 'budget' && filters.deal !== 'sale' && <BudgetGroup deal="rent" {...draftProps} />}
      {scope === 'budget' && filters.deal !== 'rent' && <BudgetGroup deal="sale" {...draftProps} />}
      {scope === 'bedrooms' && <BedroomGroup {...draftProps} />}
    </Sheet>
  );
}

function formatConfirmLabel({ source, areaIds }: ListingFilters, counts: Record<string, number>): string {
  const countedAreaIds = areaIds.length > 0 ? areaIds : Object.keys(counts);
  const total = countedAreaIds.reduce((sum, areaId) => sum + (counts[areaId] ?? 0), 0);
  return `查看 ${total} ${source === 'wanted' ? '条需求' : '套房源'}`;
}

function AreaGroups({
  filters,
  counts,
  onChange,
}: ListingFilterProps & { counts?: Record<string, number> }): ReactElement {
  const catalog = useCatalog();
  return (
    <>
      <FilterGroup title="城市">
        <ChipGroup>
          <RadioChips
            options={toEntryOptions(catalog.directoryCities)}
            value={filters.city}
            onChange={(city) => onChange({ city, areaIds: [] })}
          />
        </ChipGroup>
      </FilterGroup>
      <FilterGroup title="区域" hint="可多选">
        <AreaChips
          areas={catalog.findCity(filters.city)?.areas ?? []}
          selectedIds={filters.areaIds}
          counts={counts}
          onChange={(areaIds) => onChange({ areaIds })}
        />
      </FilterGroup>
    </>
  );
}

/** A budget means one deal, so choosing a bracket selects its deal too. */
function BudgetGroup({ deal, filters, onChange }: ListingFilterProps & { deal: Deal }): ReactElement {
  const budget = filters.deal === deal ? filters : {};
  return (
    <FilterGroup title={deal === 'rent' ? '月租' : '总价'} hint="可以连选几档">
      <ChipGroup>
        {listBrackets(deal).map((bracket) => (
          <Chip
            key={formatBudget(bracket)}
            role="checkbox"
            label={formatBudget(bracket)}
            isSelected={includesBracket(budget, bracket)}
            onPress={() => onChange({ deal, ...toggleBracket(budget, bracket) })}
          />
        ))}
      </ChipGroup>
    </FilterGroup>
  );
}

function BedroomGroup({ filters: { bedrooms }, onChange }: ListingFilterProps): ReactElement {
  function toggleCount(count: number): void {
    onChange({
      bedrooms: bedrooms.includes(count) ? bedrooms.filter((other) => other !== count) : [...bedrooms, count],
    });
  }

  return (
    <FilterGroup title="卧室数量" hint="可多选">
      <ChipGroup>
        {BEDROOM_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            isSelected={bedrooms.includes(value)}
            onPress={() => toggleCount(value)}
          />
        ))}
      </ChipGroup>
    </FilterGroup>
  );
}
