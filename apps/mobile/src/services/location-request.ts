import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type SavedLocation, useSavedLocation } from '@/store/user-location.store';

const LOCATION_KEY_PREFIX = 'location-saved-at:';

/** The only way the position leaves the phone. */
export function buildLocationHeader(location: SavedLocation | null): { 'X-User-Location'?: string } {
  return location ? { 'X-User-Location': `${location.lat},${location.lng}` } : {};
}

/** Stands for the location in a query key, which is persisted and so must not hold coordinates. */
export function buildLocationKey(location: SavedLocation | null): string | null {
  return location && `${LOCATION_KEY_PREFIX}${location.savedAt}`;
}

/** Drops lists that were sorted around a previous location, since their order hints at it. */
export function useLocationCacheCleanup(): void {
  const queryClient = useQueryClient();
  const currentKey = buildLocationKey(useSavedLocation());

  useEffect(() => {
    queryClient.removeQueries({
      predicate: ({ queryKey }) =>
        queryKey.some((part) => part !== currentKey && String(part).startsWith(LOCATION_KEY_PREFIX)),
    });
  }, [queryClient, currentKey]);
}
