import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { TileGrid } from '@/components';
import { getCategoryArt } from '@/constants/category-art';
import { Art, Icon, Text, type Tint, TINTS, Touchable } from '@/design-system';
import { type Category, countMerchants, useCatalog } from '@/services/catalog';
import { useCityId } from '@/store/user-location.store';

const BANNER_TINTS: Tint[] = ['orange', 'blue', 'purple', 'brown', 'green', 'amber', 'cyan', 'pink'];
const MIN_THREE_COLUMN_WIDTH = 350;

function openCategory(category: Category): void {
  router.navigate({ pathname: '/merchants', params: { categoryId: category.id } });
}

/** A top-level category and its subcategories, with their merchant counts in the selected city. */
export function CategoryPanel({ category }: { category: Category }): ReactElement {
  const catalog = useCatalog();
  const cityId = useCityId();
  const { width } = useWindowDimensions();
  const tint = BANNER_TINTS[catalog.topCategories.indexOf(category) % BANNER_TINTS.length] ?? 'neutral';
  const tiles = catalog.listSubcategories(category.id).map((subcategory) => ({
    label: subcategory.name,
    caption: `${countMerchants(subcategory, cityId)} 家`,
    art: getCategoryArt(subcategory),
    onPress: () => openCategory(subcategory),
  }));

  return (
    <>
      <Touchable
        onPress={() => openCategory(category)}
        className="flex-row items-center rounded-card p-4"
        style={{ backgroundColor: TINTS[tint] }}
      >
        <View className="flex-1 gap-0.5">
          <Text variant="title">{category.name}</Text>
          <View className="flex-row items-center gap-0.5">
            <Text variant="caption" color="foreground-secondary" className="shrink">
              {`查看全部 ${countMerchants(category, cityId)} 家`}
            </Text>
            <Icon name="chevron-forward" size={14} />
          </View>
        </View>
        <Art source={getCategoryArt(category)} size={58} />
      </Touchable>
      <TileGrid tiles={tiles} columnCount={width < MIN_THREE_COLUMN_WIDTH ? 2 : 3} />
    </>
  );
}
