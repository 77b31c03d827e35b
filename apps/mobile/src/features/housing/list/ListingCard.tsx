import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Photo } from '@/components';
import { ArtCover, Card, Tag, Text } from '@/design-system';
import { useCatalog } from '@/services/catalog';
import { useRelativeTime } from '@/store/clock.store';
import { useSavedLocation } from '@/store/user-location.store';
import { formatDistance } from '@/utils/geo';

import { formatSize, type ListingSummary, PROPERTY_TYPES } from '../listing';
import { PriceLabel } from '../PriceLabel';

const MAX_TAG_COUNT = 3;
/** Narrower than the dot of `joinLabels`, so that the area's name fits on a 320-point screen. */
const FACT_SEPARATOR = ' | ';

export function ListingArtCover({ listing }: { listing: ListingSummary }): ReactElement {
  return <ArtCover source={PROPERTY_TYPES[listing.property.type].art} variantKey={listing.id} />;
}

export const ListingCard = memo(function ListingCard({ listing }: { listing: ListingSummary }): ReactElement {
  const { id, source, title, property, layout, tags, updatedAt } = listing;
  const area = useCatalog().findArea(property.areaId);
  const distance = formatDistance(useSavedLocation(), listing.location);
  const age = useRelativeTime(updatedAt);
  const facts = [layout ?? PROPERTY_TYPES[property.type].label, formatSize(property), area?.name];

  return (
    <Card
      testID="listing-card"
      onPress={() =>
        router.navigate(source === 'agency' ? `/housing/agency/${id}` : `/housing/personal/${id}`)
      }
      className="flex-row gap-3 p-3"
    >
      <Photo
        image={listing.cover}
        fallback={<ListingArtCover listing={listing} />}
        className="min-h-[104px] w-1/3 rounded-image bg-surface-muted"
      />
      <View className="flex-1 justify-between gap-1">
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="foreground-muted" numberOfLines={1}>
          {facts.filter(Boolean).join(FACT_SEPARATOR)}
        </Text>
        {tags.length > 0 && (
          <View className="flex-row flex-wrap gap-1">
            {tags.slice(0, MAX_TAG_COUNT).map((tag) => (
              <Tag key={tag} label={tag} />
            ))}
          </View>
        )}
        <View className="flex-row items-baseline gap-2">
          <PriceLabel property={property} />
          <Text variant="caption" color="foreground-muted" numberOfLines={1} className="flex-1 text-right">
            {distance ?? age}
          </Text>
        </View>
      </View>
    </Card>
  );
});
