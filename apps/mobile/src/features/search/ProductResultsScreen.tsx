import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PagedList, StateView } from '@/components';
import { Card, closeScreen, Screen } from '@/design-system';
import { ProductTile, useMerchantFilters } from '@/features/merchants';

import { useProductMatchesQuery } from './queries';

export function ProductResultsScreen(): ReactElement {
  const { query = '', allCities } = useMerchantFilters().filters;
  const productsQuery = useProductMatchesQuery(query, allCities);
  return (
    <Screen title={query ? `“${query}”相关商品` : '相关商品'}>
      <PagedList
        query={productsQuery}
        unit="件"
        columnCount={2}
        renderItem={(product) => (
          <Card onPress={() => router.navigate(`/merchants/${product.merchantId}`)} className="p-2.5">
            <ProductTile product={product} categoryId={product.categoryId} caption={product.merchantName} />
          </Card>
        )}
        empty={<StateView title="没有找到相关商品" action={{ label: '换个词搜', onPress: closeScreen }} />}
      />
    </Screen>
  );
}
