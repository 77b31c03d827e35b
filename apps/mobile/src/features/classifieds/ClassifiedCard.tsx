import type { Schemas } from '@jianlin/api-schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Photo, PriceText } from '@/components';
import { Card, Tag, Text } from '@/design-system';
import { useCatalog } from '@/services/catalog';
import { useRelativeTime } from '@/store/clock.store';
import { joinLabels } from '@/utils/text';

import { CATEGORIES } from './categories';

export function ClassifiedCard({ classified }: { classified: Schemas['ClassifiedSummary'] }): ReactElement {
  const { id, category, title, excerpt, cover, employer, priceText } = classified;
  const city = useCatalog().findCity(classified.city);
  const publicationTime = useRelativeTime(classified.approvedAt);

  return (
    <Card onPress={() => router.navigate(`/classifieds/${id}`)} className="flex-row items-center gap-3 p-3">
      {cover && <Photo image={cover} className="h-24 w-24 rounded-image" />}
      <View className={cover ? 'flex-1 gap-1.5' : 'flex-1 gap-1.5 p-1'}>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {!cover && (
          <Text variant="caption" color="foreground-secondary" numberOfLines={2}>
            {excerpt}
          </Text>
        )}
        <View className="flex-row items-center gap-1.5">
          <Tag label={CATEGORIES[category].label} tone={CATEGORIES[category].tone} />
          <Text variant="caption" color="foreground-muted" numberOfLines={1} className="flex-1">
            {joinLabels(city?.name, employer)}
          </Text>
        </View>
        <View className="flex-row items-baseline gap-2">
          <PriceText price={priceText} variant="title" numberOfLines={1} className="flex-1" />
          <Text variant="caption" color="foreground-muted">
            {publicationTime}
          </Text>
        </View>
      </View>
    </Card>
  );
}
