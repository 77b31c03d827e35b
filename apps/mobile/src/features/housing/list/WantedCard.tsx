import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ArtCircle, Card, Tag, Text } from '@/design-system';
import { useCatalog } from '@/services/catalog';
import { useRelativeTime } from '@/store/clock.store';
import { joinLabels } from '@/utils/text';

import { formatSize, getDealLabel, type ListingSummary, PROPERTY_TYPES } from '../listing';
import { PriceLabel } from '../PriceLabel';

export function WantedCard({ listing }: { listing: ListingSummary }): ReactElement {
  const { id, title, excerpt, property, layout, updatedAt } = listing;
  const propertyType = PROPERTY_TYPES[property.type];
  const areaName = useCatalog().findArea(property.areaId)?.name;
  const age = useRelativeTime(updatedAt);
  const isRent = property.deal === 'rent';

  return (
    <Card
      testID="listing-card"
      onPress={() => router.navigate(`/housing/personal/${id}`)}
      className="gap-2 pb-3"
    >
      <View className="flex-row items-center gap-3">
        <ArtCircle source={propertyType.art} tint={isRent ? 'blue' : 'amber'} size={46} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <Tag tone={isRent ? 'info' : 'warning'} label={getDealLabel('wanted', property.deal)} />
            <Text variant="caption" color="foreground-muted" numberOfLines={1} className="flex-1">
              {joinLabels(areaName, propertyType.label, layout, formatSize(property))}
            </Text>
          </View>
        </View>
      </View>
      <Text variant="caption" color="foreground-secondary" numberOfLines={2}>
        {excerpt}
      </Text>
      <View className="flex-row items-baseline gap-1.5">
        <Text variant="caption" color="foreground-muted">
          预算
        </Text>
        <PriceLabel property={property} />
        <Text variant="caption" color="foreground-muted" numberOfLines={1} className="flex-1 text-right">
          {age}
        </Text>
      </View>
    </Card>
  );
}
