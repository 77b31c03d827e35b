import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components';
import type { PagedQuery } from '@/services/paged-query';

import { hasNarrowingFilter, type MerchantFilters } from './filters/merchant-filters';
import { NoMatchesView } from './filters/NoMatchesView';
import { MerchantCard } from './MerchantCard';

const MERCHANT_COUNT_BEFORE_RELATED = 3;

interface MerchantListProps {
  query: PagedQuery<Schemas['MerchantPage']>;
  filters: MerchantFilters;
  header?: ReactNode;
  /** Other kinds of results. They follow the first few merchants, because the list has no reachable end. */
  related?: ReactNode;
  onFiltersChange: (changes: Partial<MerchantFilters>) => void;
}

/** The merchants that match `filters`, as the category list and the search results show them. */
export function MerchantList({
  query,
  filters,
  header,
  related,
  onFiltersChange,
}: MerchantListProps): ReactElement {
  const firstMerchants = query.data?.pages[0]?.items ?? [];
  const relatedIndex = Math.min(firstMerchants.length, MERCHANT_COUNT_BEFORE_RELATED) - 1;
  const listsUnlocatedLast = filters.sort === 'nearest' || filters.radiusKm !== undefined;
  const hasOnlyUnlocated = filters.radiusKm !== undefined && firstMerchants[0] && !firstMerchants[0].location;
  const noMatchesView = <NoMatchesView filters={filters} onChange={onFiltersChange} />;

  return (
    <PagedList
      key={JSON.stringify(filters)}
      query={query}
      unit="家"
      header={
        <>
          {header}
          {hasOnlyUnlocated && noMatchesView}
        </>
      }
      getSectionTitle={(merchant) => (listsUnlocatedLast && !merchant.location ? '位置未知' : undefined)}
      renderItem={(merchant, index) => (
        <View className="gap-3">
          <MerchantCard merchant={merchant} />
          {index === relatedIndex && related}
        </View>
      )}
      empty={
        <View className="gap-3">
          {/* The other results ignore the filters, and would push the filter to relax off the screen. */}
          {!hasNarrowingFilter(filters) && related}
          {noMatchesView}
        </View>
      }
    />
  );
}
