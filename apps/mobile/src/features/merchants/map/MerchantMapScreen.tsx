import type { Schemas } from '@jianlin/api-schema';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ClusterPin, MapMessage, MapPin, MapScreen } from '@/components';
import { getCategoryArt } from '@/constants/category-art';
import { LocateButton, useMapCenter } from '@/features/location';
import type { MapMarker } from '@/integrations';
import { useCatalog } from '@/services/catalog';
import { getErrorMessage } from '@/services/error-messages';
import { getBoundsAround } from '@/utils/geo';
import { buildRouteParams } from '@/utils/route-params';

import { suggestRelaxation } from '../filters/filter-relaxation';
import { type MerchantFilters } from '../filters/merchant-filters';
import { useMerchantFilters } from '../filters/use-merchant-filters';
import { MerchantCard } from '../MerchantCard';
import { ClusterSheet } from './ClusterSheet';
import { MerchantMapToolbar } from './MerchantMapToolbar';
import { useMerchantMap } from './use-merchant-map';

const NEARBY_RADIUS_KM = 1.5;

export function MerchantMapScreen(): ReactElement {
  const catalog = useCatalog();
  const mapCenter = useMapCenter();
  const { filters, updateFilters } = useMerchantFilters();
  const map = useMerchantMap(filters);
  const [selectedMerchant, setSelectedMerchant] = useState<Schemas['MerchantSummary']>();

  function changeFilters(changes: Partial<MerchantFilters>): void {
    setSelectedMerchant(undefined);
    updateFilters(changes);
  }

  function openList(): void {
    router.dismissTo({
      pathname: filters.query ? '/search' : '/merchants',
      params: buildRouteParams(filters),
    });
  }

  function buildMerchantMarkers(merchant: Schemas['MerchantSummary']): MapMarker[] {
    const { id, name, location } = merchant;
    const isSelected = id === selectedMerchant?.id;
    const art = getCategoryArt(catalog.findCategory(merchant.categoryId));
    const content = <MapPin art={art} label={isSelected ? name : undefined} isSelected={isSelected} />;
    return location
      ? [{ id, location, label: name, isSelected, content, onPress: () => setSelectedMerchant(merchant) }]
      : [];
  }

  function buildClusterMarker(cluster: Schemas['Cluster']): MapMarker {
    const { location, count } = cluster;
    return {
      id: `${location.lat},${location.lng}:${count}`,
      location,
      label: `${count} 家商家`,
      content: <ClusterPin count={count} />,
      onPress: () => map.openCluster(cluster),
    };
  }

  function renderCard(): ReactElement | null {
    if (selectedMerchant) return <MerchantCard merchant={selectedMerchant} />;
    if (map.error)
      return <MapMessage text={getErrorMessage(map.error)} action={{ label: '重试', onPress: map.retry }} />;
    const relaxation = suggestRelaxation(filters);
    if (map.hasNoMatches && relaxation) {
      const action = { label: relaxation.actionLabel, onPress: () => changeFilters(relaxation.changes) };
      return <MapMessage text={relaxation.title} action={action} />;
    }
    if (map.hasNoMatches)
      return <MapMessage text="地图上没有相关商家" action={{ label: '查看列表', onPress: openList }} />;
    return map.hasNoneInView ? <MapMessage text="这一带没有符合条件的商家，移动或缩小地图看看" /> : null;
  }

  return (
    <>
      <MapScreen
        initialBounds={getBoundsAround(mapCenter, NEARBY_RADIUS_KM)}
        focus={map.focus}
        selectedLocation={selectedMerchant?.location}
        radiusKm={filters.radiusKm}
        markers={[...map.clusters.map(buildClusterMarker), ...map.items.flatMap(buildMerchantMarkers)]}
        toolbar={<MerchantMapToolbar filters={filters} onChange={changeFilters} onOpenList={openList} />}
        control={
          <LocateButton onLocate={(position) => map.setFocus(getBoundsAround(position, NEARBY_RADIUS_KM))} />
        }
        card={renderCard()}
        fallbackAction={{ label: '查看商家列表', onPress: openList }}
        onBoundsChange={map.setViewport}
        onPress={() => setSelectedMerchant(undefined)}
      />
      {map.listedCluster && (
        <ClusterSheet cluster={map.listedCluster} filters={filters} onClose={map.closeCluster} />
      )}
    </>
  );
}
