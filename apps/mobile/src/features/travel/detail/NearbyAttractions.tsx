import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { SectionCard, Text, Touchable } from '@/design-system';
import { formatDistance, getDistance } from '@/utils/geo';

import { openAttraction } from '../AttractionCards';
import { AttractionCover } from '../AttractionCover';
import { useAttractionMarkersQuery } from '../queries';

const MAX_ATTRACTION_COUNT = 6;

/** The other attractions of the city, nearest first where both positions are known. */
export function NearbyAttractions({
  attraction,
}: {
  attraction: Schemas['AttractionSummary'];
}): ReactElement | null {
  const { located = [], unlocated = [] } = useAttractionMarkersQuery(attraction.city).data ?? {};
  const origin = attraction.location;
  const measureDistance = ({ location }: Schemas['AttractionSummary']): number =>
    origin && location ? getDistance(origin, location) : Number.MAX_SAFE_INTEGER;
  const neighbors = [...located, ...unlocated]
    .filter(({ id }) => id !== attraction.id)
    .sort((first, second) => measureDistance(first) - measureDistance(second))
    .slice(0, MAX_ATTRACTION_COUNT);
  if (neighbors.length === 0) return null;

  return (
    <SectionCard title={origin ? '附近景点' : '同城景点'}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4">
        <View className="flex-row gap-2.5 px-4">
          {neighbors.map((neighbor) => {
            const distance = formatDistance(origin, neighbor.location);
            return (
              <Touchable key={neighbor.id} onPress={() => openAttraction(neighbor)} className="w-32">
                <AttractionCover attraction={neighbor} className="mb-1.5 aspect-[1.44] rounded-image" />
                <Text font="medium" numberOfLines={1}>
                  {neighbor.name}
                </Text>
                <Text variant="caption" color="foreground-muted" numberOfLines={1}>
                  {distance ? `相距 ${distance}` : neighbor.tags[0]}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </SectionCard>
  );
}
