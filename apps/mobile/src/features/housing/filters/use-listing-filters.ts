import { useLocalSearchParams, useNavigation } from 'expo-router';

import { useLocationRequest } from '@/features/location';
import { useCatalog } from '@/services/catalog';
import { selectCity, useCityId, useSavedLocation } from '@/store/user-location.store';
import { buildRouteParams } from '@/utils/route-params';

import { type ListingFilters, type ListingParams, parseListingParams } from './listing-filters';

export interface ListingFilterProps {
  filters: ListingFilters;
  onChange: (changes: Partial<ListingFilters>) => void;
}

/** A change of city applies to the whole app. The nearest sort starts the location flow if there is no location. */
export function useListingFilters(): ListingFilterProps {
  const navigation = useNavigation<{ setParams(params: ListingParams): void }>();
  const params = useLocalSearchParams<ListingParams>();
  const context = { catalog: useCatalog(), city: useCityId(), hasLocation: useSavedLocation() !== null };
  const { requestLocation } = useLocationRequest();

  return {
    filters: parseListingParams(params, context),
    onChange({ city, ...changes }) {
      if (city) selectCity(city);
      navigation.setParams(buildRouteParams(changes));
      if (changes.sort === 'nearest' && !context.hasLocation) void requestLocation();
    },
  };
}
