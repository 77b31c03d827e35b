import type { Schemas } from '@jianlin/api-schema';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, type ColorName, Icon, Skeleton, Text } from '@/design-system';
import { useCatalog } from '@/services/catalog';
import { useSavedLocation } from '@/store/user-location.store';
import { formatDistance } from '@/utils/geo';
import { joinLabels } from '@/utils/text';

import { AttractionCover } from './AttractionCover';

type Attraction = Schemas['AttractionSummary'];

const CAPTION_SCRIM = ['rgba(20, 8, 24, 0)', 'rgba(20, 8, 24, 0.6)', 'rgba(20, 8, 24, 0.8)'] as const;

export function openAttraction({ id }: Attraction): void {
  router.navigate(`/attractions/${id}`);
}

export function FeaturedAttractionCard({ attraction }: { attraction: Attraction }): ReactElement {
  const city = useCatalog().findCity(attraction.city);
  return (
    <Card testID="attraction-card" className="overflow-hidden p-0" onPress={() => openAttraction(attraction)}>
      <AttractionCover attraction={attraction} size="display" className="aspect-[1.55]" />
      <LinearGradient colors={CAPTION_SCRIM} style={{ position: 'absolute', left: 0, right: 0, bottom: 0 }}>
        <View className="flex-row items-end gap-3 px-4 pb-3 pt-6">
          <View className="flex-1">
            <Text variant="title" color="on-image" numberOfLines={1}>
              {attraction.name}
            </Text>
            <Text variant="caption" color="on-image" numberOfLines={1}>
              {joinLabels(city?.name, ...attraction.tags)}
            </Text>
          </View>
          <AverageRating rating={attraction.rating} color="on-image" />
        </View>
      </LinearGradient>
      <DistanceBadge attraction={attraction} />
    </Card>
  );
}

export function AttractionTile({ attraction }: { attraction: Attraction }): ReactElement {
  const city = useCatalog().findCity(attraction.city);
  return (
    <Card testID="attraction-card" className="p-0" onPress={() => openAttraction(attraction)}>
      <AttractionCover attraction={attraction} className="aspect-[1.44] rounded-t-card" />
      <View className="gap-0.5 px-3 pb-3 pt-2.5">
        <View className="flex-row items-center gap-1.5">
          <Text variant="heading" numberOfLines={1} className="flex-1">
            {attraction.name}
          </Text>
          <AverageRating rating={attraction.rating} color="warning" />
        </View>
        <Text variant="caption" color="foreground-muted" numberOfLines={1}>
          {joinLabels(city?.name, attraction.tags[0])}
        </Text>
      </View>
      <DistanceBadge attraction={attraction} />
    </Card>
  );
}

export function AttractionGridSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="aspect-[1.55] rounded-card" />
      {[0, 1].map((rowIndex) => (
        <View key={rowIndex} className="flex-row gap-3">
          <Skeleton className="h-44 flex-1 rounded-card" />
          <Skeleton className="h-44 flex-1 rounded-card" />
        </View>
      ))}
    </>
  );
}

function DistanceBadge({ attraction }: { attraction: Attraction }): ReactElement | null {
  const distance = formatDistance(useSavedLocation(), attraction.location);
  if (!distance) return null;
  return (
    <View className="absolute left-2.5 top-2.5 rounded-full bg-black/60 px-2 py-0.5">
      <Text variant="micro" color="on-image">
        {distance}
      </Text>
    </View>
  );
}

function AverageRating({
  rating,
  color,
}: {
  rating: Schemas['Rating'] | undefined;
  color: ColorName;
}): ReactElement | null {
  if (!rating) return null;
  const average = rating.average.toFixed(1);
  return (
    <View accessible role="img" aria-label={`评分 ${average}`} className="flex-row items-center gap-0.5">
      <Icon name="star" size={13} color="accent" />
      <Text variant="caption" font="numeric" color={color}>
        {average}
      </Text>
    </View>
  );
}
