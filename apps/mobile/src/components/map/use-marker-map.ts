import type { Schemas } from '@jianlin/api-schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import {
  type Bounds,
  type Coordinates,
  getBoundsCorners,
  getClusterFocus,
  getFittedBounds,
} from '@/utils/geo';

export interface MarkerMap<Item> {
  items: Item[];
  clusters: Schemas['Cluster'][];
  focus: Bounds | undefined;
  /** No located item matches the filters, in view or not. */
  hasNoMatches: boolean;
  hasNoneInView: boolean;
  /** The pressed cluster that zooming cannot separate, whose members the screen lists. */
  listedCluster: Schemas['Cluster'] | undefined;
  error: Error | null;
  retry: () => void;
  setFocus: (bounds: Bounds | undefined) => void;
  openCluster: (cluster: Schemas['Cluster']) => void;
  closeCluster: () => void;
}

/** Shows the markers of `viewportQuery`, and fits the camera to those of `matchesQuery` whenever they change. */
export function useMarkerMap<
  Markers extends { clusters: Schemas['Cluster'][] },
  Item extends { location?: Coordinates },
>(
  matchesQuery: UseQueryResult<Markers>,
  viewportQuery: UseQueryResult<Markers>,
  getItems: (markers: Markers) => Item[],
): MarkerMap<Item> {
  const [focus, setFocus] = useState<Bounds>();
  const [fittedMarkers, setFittedMarkers] = useState<Markers>();
  const [listedCluster, setListedCluster] = useState<Schemas['Cluster']>();

  function openCluster(cluster: Schemas['Cluster']): void {
    const clusterFocus = getClusterFocus(cluster);
    if (clusterFocus) {
      setFocus(clusterFocus);
    } else {
      setListedCluster(cluster);
    }
  }

  function getMarkersBounds(markers: Markers): Bounds | undefined {
    return getFittedBounds([
      ...getItems(markers).flatMap((item) => item.location ?? []),
      ...markers.clusters.flatMap((cluster) => getBoundsCorners(cluster.bounds)),
    ]);
  }

  if (matchesQuery.data !== fittedMarkers) {
    setFittedMarkers(matchesQuery.data);
    setFocus(matchesQuery.data && getMarkersBounds(matchesQuery.data));
  }

  const failedQuery = [matchesQuery, viewportQuery].find((query) => query.isError);
  return {
    items: viewportQuery.data ? getItems(viewportQuery.data) : [],
    clusters: viewportQuery.data?.clusters ?? [],
    focus,
    hasNoMatches: matchesQuery.data !== undefined && !getMarkersBounds(matchesQuery.data),
    hasNoneInView:
      viewportQuery.data !== undefined && !viewportQuery.isFetching && !getMarkersBounds(viewportQuery.data),
    error: failedQuery?.error ?? null,
    retry: () => void failedQuery?.refetch(),
    setFocus,
    listedCluster,
    openCluster,
    closeCluster: () => setListedCluster(undefined),
  };
}
