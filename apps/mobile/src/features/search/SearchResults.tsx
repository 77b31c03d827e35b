import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { Notice } from '@/design-system';
import {
  hasNarrowingFilter,
  MerchantFilterBar,
  type MerchantFilters,
  MerchantList,
  useMerchantListQuery,
} from '@/features/merchants';
import { useCatalog } from '@/services/catalog';
import { useCityId } from '@/store/user-location.store';

import { useContentMatches, useProductMatchesQuery } from './queries';
import { RelatedContent } from './RelatedContent';
import { RelatedProducts } from './RelatedProducts';

interface SearchResultsProps {
  query: string;
  filters: MerchantFilters;
  onFiltersChange: (changes: Partial<MerchantFilters>) => void;
}

export function SearchResults({ query, filters, onFiltersChange }: SearchResultsProps): ReactElement {
  const city = useCatalog().findCity(useCityId());
  const merchantsQuery = useMerchantListQuery(filters);
  const firstPage = merchantsQuery.data?.pages[0];
  const correctedQuery = firstPage?.correctedQuery;
  // Requested here, in parallel with the merchants, because their cards mount only inside a loaded list.
  const productPage = useProductMatchesQuery(correctedQuery ?? query, filters.allCities).data?.pages[0];
  const contentMatches = useContentMatches(query, correctedQuery);

  // A keyword that matches nothing in the selected city, such as 西港火锅 in 金边, is searched in every city.
  const hasNoMatchInCity =
    firstPage?.items.length === 0 && !filters.allCities && !hasNarrowingFilter(filters);
  const searchAllCities = useEffectEvent(() => onFiltersChange({ allCities: true }));
  useEffect(() => {
    if (hasNoMatchInCity) searchAllCities();
  }, [hasNoMatchInCity]);

  const notices = (
    <>
      {correctedQuery ? (
        <Notice className="mb-3">{`没有找到“${query}”，已为你搜索“${correctedQuery}”`}</Notice>
      ) : null}
      {filters.allCities && firstPage?.items[0] && (
        <Notice
          icon="location"
          className="mb-3"
        >{`已把范围从${city?.name ?? '当前城市'}扩大到所有城市`}</Notice>
      )}
    </>
  );
  const related = (
    <>
      <RelatedProducts
        firstPage={productPage}
        query={correctedQuery ?? query}
        allCities={filters.allCities}
      />
      <RelatedContent matches={contentMatches} />
    </>
  );

  return (
    <>
      <MerchantFilterBar filters={filters} onChange={onFiltersChange} />
      <MerchantList
        query={merchantsQuery}
        filters={filters}
        header={notices}
        related={related}
        onFiltersChange={onFiltersChange}
      />
    </>
  );
}
