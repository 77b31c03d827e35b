import type { Schemas } from '@jianlin/api-schema';
import { useState } from 'react';

import { type Bounds, formatBounds, getBoundsCorners, getFittedBounds } from '@/utils/geo';

import { hasNarrowingFilter, type MerchantFilters } from '../filters/merchant-filters';
import { useMerchantMarkersQuery } from '../queries';

type Markers = Schemas['MerchantMarkers'];

interface MerchantMap extends Markers {
  focus: Bounds | undefined;
  /** No located merchant matches the filters, in view or not. */
  hasNoMatches: boolean;
  hasNoneInView: boolean;
  error: Error | null;
  retry: () => void;
  setFocus: (bounds: Bounds | undefined) => void;
  setViewport: (bounds: Bounds) => void;
}

function getMarkersBounds({ merchants, clusters }: Markers): Bounds | undefined {
  return getFittedBounds([
    ...merchants.flatMap((merchant) => merchant.location ?? []),
    ...clusters.flatMap((cluster) => getBoundsCorners(cluster.bounds)),
  ]);
}

/** Loads the markers in view, and fits the camera to all matches whenever a keyword or filter changes them. */
export function useMerchantMap(filters: MerchantFilters): MerchantMap {
  const [focus, setFocus] = useState<Bounds>();
  const [viewport, setViewport] = useState<Bounds>();
  const [fittedMarkers, setFittedMarkers] = useState<Markers>();

  const isFiltered = filters.query !== undefined || hasNarrowingFilter(filters);
  const matchesQuery = useMerchantMarkersQuery(filters, { enabled: isFiltered });
  // The viewport replaces the city, so that panning to another city shows its merchants.
  const viewportQuery = useMerchantMarkersQuery(
    { ...filters, allCities: true },
    { bounds: viewport && formatBounds(viewport), enabled: viewport !== undefined },
  );

  if (matchesQuery.data !== fittedMarkers) {
    setFittedMarkers(matchesQuery.data);
    setFocus(matchesQuery.data && getMarkersBounds(matchesQuery.data));
  }

  const failedQuery = [matchesQuery, viewportQuery].find((query) => query.isError);
  return {
    merchants: viewportQuery.data?.merchants ?? [],
    clusters: viewportQuery.data?.clusters ?? [],
    focus,
    hasNoMatches: matchesQuery.data !== undefined && !getMarkersBounds(matchesQuery.data),
    hasNoneInView:
      viewportQuery.data !== undefined && !viewportQuery.isFetching && !getMarkersBounds(viewportQuery.data),
    error: failedQuery?.error ?? null,
    retry: () => void failedQuery?.refetch(),
    setFocus,
    setViewport,
  };
}
