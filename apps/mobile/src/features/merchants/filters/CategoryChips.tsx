import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup, RadioChips } from '@/design-system';
import { toEntryOptions, useCatalog } from '@/services/catalog';

const COLLAPSED_CATEGORY_COUNT = 2;

interface CategoryChipsProps {
  categoryId: string | undefined;
  startsCollapsed: boolean;
  onChange: (categoryId: string | undefined) => void;
}

/** Picks a category of either level. */
export function CategoryChips({ categoryId, startsCollapsed, onChange }: CategoryChipsProps): ReactElement {
  const catalog = useCatalog();
  const [isCollapsed, setIsCollapsed] = useState(startsCollapsed);
  const topCategoryId = catalog.findCategory(categoryId)?.parentId ?? categoryId;
  const topCategories = catalog.topCategories.filter(
    ({ id }, index) => !isCollapsed || index < COLLAPSED_CATEGORY_COUNT || id === topCategoryId,
  );

  return (
    <>
      <ChipGroup>
        <RadioChips
          options={[{ value: undefined, label: '全部' }, ...toEntryOptions(topCategories)]}
          value={topCategoryId}
          onChange={onChange}
        />
        {isCollapsed && <Chip hasCaret label="更多" onPress={() => setIsCollapsed(false)} />}
      </ChipGroup>
      {topCategoryId ? (
        <View className="rounded-input bg-canvas p-2.5">
          <ChipGroup>
            <RadioChips
              options={[
                { value: topCategoryId, label: '不限' },
                ...toEntryOptions(catalog.listSubcategories(topCategoryId)),
              ]}
              value={categoryId}
              onChange={onChange}
            />
          </ChipGroup>
        </View>
      ) : null}
    </>
  );
}
