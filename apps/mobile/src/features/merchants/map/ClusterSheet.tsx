import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryState, ThumbnailCardSkeletons } from '@/components';
import { Button, Sheet } from '@/design-system';
import { formatBounds } from '@/utils/geo';

import type { MerchantFilters } from '../filters/merchant-filters';
import { MerchantCard } from '../MerchantCard';
import { useMerchantListQuery } from '../queries';

interface ClusterSheetProps {
  cluster: Schemas['Cluster'];
  filters: MerchantFilters;
  onClose: () => void;
}

/** Lists the merchants of a cluster that zooming cannot separate, such as the shops of one mall. */
export function ClusterSheet({ cluster, filters, onClose }: ClusterSheetProps): ReactElement {
  const query = useMerchantListQuery({
    ...filters,
    allCities: true,
    sort: 'default',
    bounds: formatBounds(cluster.bounds),
  });
  return (
    <Sheet isOpen title={`这里有 ${cluster.count} 家商家`} onClose={onClose}>
      <View className="-mx-3 gap-1">
        <QueryState query={query} skeleton={<ThumbnailCardSkeletons count={2} />}>
          {({ pages }) =>
            pages
              .flatMap((page) => page.items)
              .map((merchant) => <MerchantCard key={merchant.id} merchant={merchant} />)
          }
        </QueryState>
        {query.hasNextPage && (
          <Button
            variant="text"
            label="加载更多"
            isLoading={query.isFetching}
            onPress={() => query.fetchNextPage()}
          />
        )}
      </View>
    </Sheet>
  );
}
