import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';

import { PagedSheet } from '@/components';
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
    <PagedSheet
      title={`这里有 ${cluster.count} 家商家`}
      query={query}
      renderItem={(merchant) => <MerchantCard merchant={merchant} />}
      onClose={onClose}
    />
  );
}
