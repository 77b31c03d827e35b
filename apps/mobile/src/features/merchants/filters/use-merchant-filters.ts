import { useLocalSearchParams, useNavigation } from 'expo-router';

import { useLocationRequest } from '@/features/location';
import { useSavedLocation } from '@/store/user-location.store';
import { buildRouteParams } from '@/utils/route-params';

import { type FilterParams, type MerchantFilters, parseFilterParams } from './merchant-filters';

interface MerchantFilterState {
  filters: MerchantFilters;
  /** Starts the location flow when the change needs a location and there is none. */
  updateFilters: (changes: Partial<MerchantFilters>) => void;
}

export function useMerchantFilters(): MerchantFilterState {
  const navigation = useNavigation<{ setParams(params: FilterParams): void }>();
  const params = useLocalSearchParams<FilterParams>();
  const hasLocation = useSavedLocation() !== null;
  const { requestLocation } = useLocationRequest();

  return {
    filters: parseFilterParams(params, hasLocation),
    updateFilters(changes) {
      navigation.setParams(buildRouteParams(changes));
      if (!hasLocation && (changes.sort === 'nearest' || changes.radiusKm)) void requestLocation();
    },
  };
}
