import { useCatalog } from '@/services/catalog';
import { useCityId, useSavedLocation } from '@/store/user-location.store';
import type { Coordinates } from '@/utils/geo';

const PHNOM_PENH_CENTER: Coordinates = { lat: 11.5564, lng: 104.9282 };

/** Where a map starts: the saved location, or else the centre of the selected city. */
export function useMapCenter(): Coordinates {
  const city = useCatalog().findCity(useCityId());
  return useSavedLocation() ?? city?.center ?? PHNOM_PENH_CENTER;
}
