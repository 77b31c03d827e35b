import type { Schemas } from '@jianlin/api-schema';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  ClusterPin,
  MapMessage,
  MapPin,
  MapScreen,
  PagedSheet,
  QueryFilter,
  useMarkerMap,
} from '@/components';
import { BackButton, TextButton } from '@/design-system';
import { LocateButton, useMapCenter } from '@/features/location';
import type { MapMarker } from '@/integrations';
import { getErrorMessage } from '@/services/error-messages';
import { type Bounds, formatBounds, getBoundsAround } from '@/utils/geo';
import { buildRouteParams } from '@/utils/route-params';

import { formatShortPrice } from '../amounts';
import { CLEARED_FILTERS, hasNarrowingFilter, type ListingFilters } from '../filters/listing-filters';
import { ListingFilterBar } from '../filters/ListingFilterBar';
import { type ListingFilterProps, useListingFilters } from '../filters/use-listing-filters';
import { ListingCard } from '../list/ListingCard';
import type { ListingSummary } from '../listing';
import { useListingMarkersQuery, useListingsQuery } from '../queries';

const NEARBY_RADIUS_KM = 2.5;

export function ListingMapScreen(): ReactElement {
  const mapCenter = useMapCenter();
  const { filters, onChange } = useListingFilters();
  const [viewport, setViewport] = useState<Bounds>();
  const [selectedListing, setSelectedListing] = useState<ListingSummary>();
  const matchesQuery = useListingMarkersQuery(filters, { enabled: hasNarrowingFilter(filters) });
  // The viewport replaces the city, so that panning to another city shows its listings.
  const viewportFilters = { ...filters, city: undefined };
  const viewportQuery = useListingMarkersQuery(viewportFilters, {
    bounds: viewport && formatBounds(viewport),
    enabled: viewport !== undefined,
  });
  const map = useMarkerMap(matchesQuery, viewportQuery, (markers) => markers.listings);

  function changeFilters(changes: Partial<ListingFilters>): void {
    setSelectedListing(undefined);
    onChange(changes);
  }

  function buildListingMarkers(listing: ListingSummary): MapMarker[] {
    const { id, title, location, property } = listing;
    if (!location) return [];
    const price = property.priceUsd ? formatShortPrice(property.priceUsd) : '面议';
    const isSelected = id === selectedListing?.id;
    const content = <MapPin label={price} isSelected={isSelected} />;
    return [
      {
        id,
        location,
        label: `${price} ${title}`,
        isSelected,
        content,
        onPress: () => setSelectedListing(listing),
      },
    ];
  }

  function buildClusterMarker(cluster: Schemas['Cluster']): MapMarker {
    return {
      id: `${formatBounds(cluster.bounds)}:${cluster.count}`,
      location: cluster.location,
      label: `${cluster.count} 套房源`,
      content: <ClusterPin count={cluster.count} unit="套" />,
      onPress: () => map.openCluster(cluster),
    };
  }

  function renderCard(): ReactElement | null {
    if (selectedListing) return <ListingCard listing={selectedListing} />;
    if (map.error)
      return <MapMessage text={getErrorMessage(map.error)} action={{ label: '重试', onPress: map.retry }} />;
    if (map.hasNoMatches) {
      return (
        <MapMessage
          text="地图上没有符合条件的房源"
          action={{ label: '清除筛选', onPress: () => changeFilters(CLEARED_FILTERS) }}
        />
      );
    }
    return map.hasNoneInView ? <MapMessage text="这一带没有房源，移动或缩小地图看看" /> : null;
  }

  return (
    <>
      <MapScreen
        key={filters.city}
        initialBounds={getBoundsAround(mapCenter, NEARBY_RADIUS_KM)}
        focus={map.focus}
        selectedLocation={selectedListing?.location}
        markers={[...map.clusters.map(buildClusterMarker), ...map.items.flatMap(buildListingMarkers)]}
        toolbar={<MapToolbar filters={filters} onChange={changeFilters} />}
        control={
          !selectedListing && (
            <LocateButton
              onLocate={(position) => map.setFocus(getBoundsAround(position, NEARBY_RADIUS_KM))}
            />
          )
        }
        card={renderCard()}
        fallbackAction={{ label: '查看房源列表', onPress: () => openList(filters) }}
        onBoundsChange={setViewport}
        onPress={() => setSelectedListing(undefined)}
      />
      {map.listedCluster && (
        <BuildingSheet cluster={map.listedCluster} filters={viewportFilters} onClose={map.closeCluster} />
      )}
    </>
  );
}

function openList(filters: ListingFilters): void {
  router.dismissTo({ pathname: '/housing', params: buildRouteParams(filters) });
}

function MapToolbar(filterProps: ListingFilterProps): ReactElement {
  const listButton = (
    <TextButton
      icon="list"
      label="列表"
      color="primary"
      className="pr-3.5"
      onPress={() => openList(filterProps.filters)}
    />
  );
  return (
    <>
      <View className="flex-row items-center gap-2 px-4 py-1">
        <BackButton variant="floating" />
        <QueryFilter placeholder="搜房源或小区" variant="floating" trailing={listButton} {...filterProps} />
      </View>
      <ListingFilterBar isOnMap {...filterProps} />
    </>
  );
}

interface BuildingSheetProps {
  cluster: Schemas['Cluster'];
  filters: ListingFilters;
  onClose: () => void;
}

/** Lists a cluster that zooming cannot separate, cheapest first. */
function BuildingSheet({ cluster, filters, onClose }: BuildingSheetProps): ReactElement {
  const query = useListingsQuery({
    ...filters,
    sort: 'price_ascending',
    bounds: formatBounds(cluster.bounds),
  });
  return (
    <PagedSheet
      title={`这里有 ${cluster.count} 套房源`}
      query={query}
      renderItem={(listing) => <ListingCard listing={listing} />}
      onClose={onClose}
    />
  );
}
