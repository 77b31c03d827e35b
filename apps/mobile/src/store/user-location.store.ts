import type { Schemas } from '@jianlin/api-schema';

import type { Coordinates } from '@/utils/geo';
import { DAY_MS } from '@/utils/time';

import { createPersistedStore } from './persisted-store';

export interface SavedLocation extends Coordinates {
  source: 'gps' | 'manual';
  savedAt: number;
}

interface UserLocationState {
  cityId: Schemas['CityID'];
  location: SavedLocation | null;
}

const LOCATION_LIFETIME_MS = DAY_MS;

const useUserLocationStore = createPersistedStore<UserLocationState>(
  { cityId: 'phnom-penh', location: null },
  { name: 'user-location' },
);

export function useCityId(): Schemas['CityID'] {
  return useUserLocationStore((state) => state.cityId);
}

export function useSavedLocation(): SavedLocation | null {
  return useUserLocationStore((state) => state.location);
}

/** Saves `point`, rounded to 4 decimals (about 11 m). Without `cityId` the selected city stays. */
export function saveLocation(
  point: Coordinates,
  source: SavedLocation['source'],
  cityId?: Schemas['CityID'],
): void {
  const lat = Number(point.lat.toFixed(4));
  const lng = Number(point.lng.toFixed(4));
  useUserLocationStore.setState((state) => ({
    cityId: cityId ?? state.cityId,
    location: { lat, lng, source, savedAt: Date.now() },
  }));
}

export function clearLocation(): void {
  useUserLocationStore.setState({ location: null });
}

/** Selecting another city clears the location, which belongs to the previous one. */
export function selectCity(cityId: Schemas['CityID']): void {
  if (cityId !== useUserLocationStore.getState().cityId) {
    useUserLocationStore.setState({ cityId, location: null });
  }
}

export function discardExpiredLocation(): void {
  const { location } = useUserLocationStore.getState();
  if (location && Date.now() - location.savedAt > LOCATION_LIFETIME_MS) {
    clearLocation();
  }
}
