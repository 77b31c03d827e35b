import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/design-system';
import type { Catalog } from '@/services/catalog';

interface AreaChipsProps {
  areas: Schemas['Area'][];
  selectedIds: string[];
  /** Matches by area id. When given, each chip shows its count. */
  counts?: Record<string, number>;
  onChange: (selectedIds: string[]) => void;
}

export function AreaChips({ areas, selectedIds, counts, onChange }: AreaChipsProps): ReactElement {
  return (
    <ChipGroup>
      {areas.map(({ id, name }) => {
        const isSelected = selectedIds.includes(id);
        return (
          <Chip
            key={id}
            role="checkbox"
            label={counts ? `${name} ${counts[id] ?? 0}` : name}
            isSelected={isSelected}
            onPress={() =>
              onChange(isSelected ? selectedIds.filter((other) => other !== id) : [...selectedIds, id])
            }
          />
        );
      })}
    </ChipGroup>
  );
}

/** The label of an area filter's chip: "区域", "万景岗区" or "3 个区域". */
export function formatAreaSelection(catalog: Catalog, areaIds: string[]): string {
  return areaIds.length > 1 ? `${areaIds.length} 个区域` : (catalog.findArea(areaIds[0])?.name ?? '区域');
}
