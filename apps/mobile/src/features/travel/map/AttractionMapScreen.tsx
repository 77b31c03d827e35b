import type { Schemas } from '@jianlin/api-schema';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { ClusterPin, FilterBar, MapMessage, MapPin, MapScreen } from '@/components';
import { BackButton, Card, DividedList, RadioChips, Sheet, Text } from '@/design-system';
import { LocateButton, useMapCenter } from '@/features/location';
import type { MapMarker } from '@/integrations';
import { toEntryOptions, useCatalog } from '@/services/catalog';
import { getErrorMessage } from '@/services/error-messages';
import { useCityId } from '@/store/user-location.store';
import { type Bounds, type Coordinates, getBoundsAround, getFittedBounds } from '@/utils/geo';

import { useAttractionMarkersQuery } from '../queries';
import { AttractionRow } from './AttractionRow';
import { groupPins, type PinGroup } from './group-pins';
import { SCENE_ART } from './scene-art';

type LocatedAttraction = Schemas['AttractionSummary'] & { location: Coordinates };

const CITY_RADIUS_KM = 4;

function hasLocation(attraction: Schemas['AttractionSummary']): attraction is LocatedAttraction {
  return attraction.location !== undefined;
}

function fitAttractions(attractions: LocatedAttraction[]): Bounds | undefined {
  return getFittedBounds(attractions.map(({ location }) => location));
}

export function AttractionMapScreen(): ReactElement {
  const catalog = useCatalog();
  const homeCityId = useCityId();
  const homeCenter = useMapCenter();
  const city = catalog.findCity(useLocalSearchParams<{ city?: string }>().city);
  const cityId = city?.id ?? homeCityId;
  const { data, error, refetch } = useAttractionMarkersQuery(cityId);
  const [selectedId, setSelectedId] = useState<string>();
  const [viewport, setViewport] = useState<Bounds>();
  const [chosenFocus, setChosenFocus] = useState<Bounds>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const located = useMemo(() => data?.located.filter(hasLocation) ?? [], [data]);
  const unlocated = data?.unlocated ?? [];
  const cityFocus = useMemo(
    () => fitAttractions(located) ?? (city && getBoundsAround(city.center, CITY_RADIUS_KM)),
    [located, city],
  );
  const selected = located.find(({ id }) => id === selectedId);

  function selectCity(nextCityId: Schemas['CityID']): void {
    setSelectedId(undefined);
    setChosenFocus(undefined);
    router.setParams({ city: nextCityId });
  }

  function buildMarker(group: PinGroup<LocatedAttraction>): MapMarker {
    const [{ id, name, scene, location }] = group;
    if (group.length > 1) {
      return {
        id: `${id}:${group.length}`,
        location,
        label: `${name}等 ${group.length} 个景点`,
        content: <ClusterPin count={group.length} />,
        onPress: () => setChosenFocus(fitAttractions(group)),
      };
    }
    const isSelected = id === selectedId;
    const content = (
      <MapPin art={SCENE_ART[scene]} label={isSelected ? name : undefined} isSelected={isSelected} />
    );
    return { id, location, label: name, isSelected, content, onPress: () => setSelectedId(id) };
  }

  function renderCard(): ReactElement {
    if (selected)
      return (
        <Card testID="map-card" className="px-3 py-0">
          <AttractionRow attraction={selected} />
        </Card>
      );
    if (!data && error)
      return (
        <MapMessage text={getErrorMessage(error)} action={{ label: '重试', onPress: () => refetch() }} />
      );
    if (!data) return <MapMessage text="正在加载景点…" />;
    if (unlocated.length > 0) {
      return (
        <MapMessage
          text={`${unlocated.length} 个景点暂无准确位置，没有标在地图上`}
          action={{ label: '查看', onPress: () => setIsSheetOpen(true) }}
        />
      );
    }
    return (
      <MapMessage
        text={
          located.length > 0
            ? `共 ${located.length} 个景点，点图标看介绍和导航`
            : '这里还没有收录景点，换个城市看看'
        }
      />
    );
  }

  const toolbar = (
    <View className="flex-row items-center pl-4">
      <BackButton variant="floating" />
      <View className="flex-1 pt-0.5">
        <FilterBar>
          <RadioChips
            variant="floating"
            options={toEntryOptions(catalog.cities)}
            value={cityId}
            onChange={selectCity}
          />
        </FilterBar>
      </View>
    </View>
  );

  return (
    <>
      <MapScreen
        initialBounds={getBoundsAround(city?.center ?? homeCenter, CITY_RADIUS_KM)}
        focus={chosenFocus ?? cityFocus}
        selectedLocation={selected?.location}
        markers={groupPins(located, viewport).map(buildMarker)}
        toolbar={toolbar}
        control={
          <LocateButton
            onLocate={(position) => setChosenFocus(getBoundsAround(position, CITY_RADIUS_KM / 2))}
          />
        }
        card={renderCard()}
        fallbackAction={{ label: '查看景点列表', onPress: () => router.dismissTo('/attractions') }}
        onBoundsChange={setViewport}
        onPress={() => setSelectedId(undefined)}
      />
      <Sheet isOpen={isSheetOpen} title="未标在地图上的景点" onClose={() => setIsSheetOpen(false)}>
        <Text variant="caption" color="foreground-muted">
          位置还没有核实，点开可以查看交通建议。
        </Text>
        <DividedList>
          {unlocated.map((attraction) => (
            <AttractionRow key={attraction.id} attraction={attraction} />
          ))}
        </DividedList>
      </Sheet>
    </>
  );
}
