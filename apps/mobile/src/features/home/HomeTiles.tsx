import globeArt from '@lobehub/fluent-emoji-3d/assets/1f310.webp';
import islandArt from '@lobehub/fluent-emoji-3d/assets/1f3dd-fe0f.webp';
import houseArt from '@lobehub/fluent-emoji-3d/assets/1f3e1.webp';
import bookArt from '@lobehub/fluent-emoji-3d/assets/1f4d6.webp';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { type Tile, TileGrid } from '@/components';
import { getCategoryArt } from '@/constants/category-art';
import type { Tint } from '@/design-system';
import { countMerchants, useCatalog, useCatalogQuery } from '@/services/catalog';
import { useCityId } from '@/store/user-location.store';

const CATEGORY_TINTS: Tint[] = ['orange', 'blue', 'purple', 'brown'];

const FIXED_TILES: Tile[] = [
  { label: '租房买房', art: houseArt, tint: 'green', onPress: () => router.navigate('/housing') },
  { label: '办事指南', art: bookArt, tint: 'cyan', onPress: () => router.navigate('/guides') },
  { label: '旅游攻略', art: islandArt, tint: 'amber', onPress: () => router.navigate('/attractions') },
  { label: '常用网站', art: globeArt, tint: 'indigo', onPress: () => router.navigate('/websites') },
];

/** The four categories with the most merchants in the selected city, then the four fixed entries. */
export function HomeTiles(): ReactElement {
  const cityId = useCityId();
  const { isPending } = useCatalogQuery();
  const categoryTiles = [...useCatalog().topCategories]
    .sort((first, second) => countMerchants(second, cityId) - countMerchants(first, cityId))
    .slice(0, CATEGORY_TINTS.length)
    .map((category, index) => ({
      label: category.name,
      art: getCategoryArt(category),
      tint: CATEGORY_TINTS[index],
      onPress: () => router.navigate({ pathname: '/merchants', params: { categoryId: category.id } }),
    }));

  return (
    <TileGrid
      tiles={[...categoryTiles, ...FIXED_TILES]}
      pendingTileCount={isPending ? CATEGORY_TINTS.length : 0}
    />
  );
}
