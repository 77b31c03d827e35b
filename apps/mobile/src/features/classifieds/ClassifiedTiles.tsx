import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TileGrid } from '@/components';
import { Section, TextButton } from '@/design-system';

import { CATEGORIES, CATEGORY_IDS } from './categories';

export function ClassifiedTiles(): ReactElement {
  const tiles = CATEGORY_IDS.map((id) => ({
    ...CATEGORIES[id],
    onPress: () => router.navigate(`/classifieds?category=${id}`),
  }));
  return (
    <Section
      title="分类信息"
      action={
        <TextButton
          hasChevron
          label="全部"
          aria-label="全部分类信息"
          onPress={() => router.navigate('/classifieds')}
        />
      }
    >
      <TileGrid tiles={tiles} columnCount={3} />
    </Section>
  );
}
