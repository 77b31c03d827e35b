import type { Schemas } from '@jianlin/api-schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionCard, TextButton } from '@/design-system';
import { ProductTile } from '@/features/merchants';
import { buildRouteParams } from '@/utils/route-params';

const PREVIEW_PRODUCT_COUNT = 3;

interface RelatedProductsProps {
  firstPage: Schemas['ProductMatchPage'] | undefined;
  query: string;
  allCities: boolean;
}

export function RelatedProducts({ firstPage, query, allCities }: RelatedProductsProps): ReactElement | null {
  if (!firstPage || firstPage.items.length === 0) return null;

  const { items, nextCursor } = firstPage;
  const action = items.length > PREVIEW_PRODUCT_COUNT && (
    <TextButton
      hasChevron
      label={nextCursor ? '全部商品' : `全部 ${items.length} 件`}
      onPress={() =>
        router.navigate({ pathname: '/products', params: buildRouteParams({ query, allCities }) })
      }
    />
  );
  return (
    <SectionCard title="相关商品" action={action}>
      <View className="-mx-1 flex-row">
        {items.slice(0, PREVIEW_PRODUCT_COUNT).map((product) => (
          <ProductTile
            key={product.id}
            product={product}
            categoryId={product.categoryId}
            caption={product.merchantName}
            className="w-1/3 px-1"
            onPress={() => router.navigate(`/merchants/${product.merchantId}`)}
          />
        ))}
      </View>
    </SectionCard>
  );
}
