import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen, TextButton } from '@/design-system';
import { useCatalog } from '@/services/catalog';
import { buildRouteParams } from '@/utils/route-params';

import { MerchantFilterBar } from './filters/MerchantFilterBar';
import { useMerchantFilters } from './filters/use-merchant-filters';
import { MerchantList } from './MerchantList';
import { useMerchantListQuery } from './queries';

export function MerchantListScreen(): ReactElement {
  const { filters, updateFilters } = useMerchantFilters();
  const category = useCatalog().findCategory(filters.categoryId);
  const query = useMerchantListQuery(filters);

  function openMap(): void {
    router.navigate({ pathname: '/merchants/map', params: buildRouteParams(filters) });
  }

  return (
    <Screen
      title={category?.name ?? '全部商家'}
      headerRight={<TextButton icon="map-outline" label="地图" color="foreground" onPress={openMap} />}
    >
      <MerchantFilterBar filters={filters} onChange={updateFilters} />
      <MerchantList query={query} filters={filters} onFiltersChange={updateFilters} />
    </Screen>
  );
}
