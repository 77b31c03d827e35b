import type { Schemas } from '@jianlin/api-schema';
import { useState } from 'react';

import { type MarkerMap, useMarkerMap } from '@/components';
import { type Bounds, formatBounds } from '@/utils/geo';

import { hasNarrowingFilter, type MerchantFilters } from '../filters/merchant-filters';
import { useFirstPageMarkersQuery, useMerchantMarkersQuery } from '../queries';

interface MerchantMap extends MarkerMap<Schemas['MerchantSummary']> {
  setViewport: (bounds: Bounds) => void;
}

/**
 * Loads the markers in view, and fits the camera to the matches whenever a keyword or filter changes them:
 * to all of them, or to the nearest ones when they are sorted by distance without a radius.
 */
export function useMerchantMap(filters: MerchantFilters): MerchantMap {
  const [viewport, setViewport] = useState<Bounds>();

  const isFiltered = filters.query !== undefined || hasNarrowingFilter(filters);
  const fitsNearest = filters.sort === 'nearest' && filters.radiusKm === undefined;
  const allMatchesQuery = useMerchantMarkersQuery(filters, { enabled: isFiltered && !fitsNearest });
  const nearestMatchesQuery = useFirstPageMarkersQuery(filters, { enabled: fitsNearest });
  const matchesQuery = fitsNearest ? nearestMatchesQuery : allMatchesQuery;
  // The viewport replaces the city, so that panning to another city shows its merchants.
  const viewportQuery = useMerchantMarkersQuery(
    { ...filters, allCities: true },
    { bounds: viewport && formatBounds(viewport), enabled: viewport !== undefined },
  );

  return { ...useMarkerMap(matchesQuery, viewportQuery, (markers) => markers.merchants), setViewport };
}
