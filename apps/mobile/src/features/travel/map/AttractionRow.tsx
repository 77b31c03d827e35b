import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RatingSummary, useStartNavigation } from '@/components';
import { Button, Icon, Text, Touchable } from '@/design-system';
import { useSavedLocation } from '@/store/user-location.store';
import { formatDistance } from '@/utils/geo';
import { joinLabels } from '@/utils/text';

import { openAttraction } from '../AttractionCards';
import { AttractionCover } from '../AttractionCover';

/** Opens the attraction, and offers navigation when it has coordinates. */
export function AttractionRow({ attraction }: { attraction: Schemas['AttractionSummary'] }): ReactElement {
  const startNavigation = useStartNavigation();
  const { name, location } = attraction;
  const distance = formatDistance(useSavedLocation(), location);
  return (
    <View className="flex-row items-center gap-2 py-3">
      <Touchable onPress={() => openAttraction(attraction)} className="flex-1 flex-row items-center gap-3">
        <AttractionCover attraction={attraction} className="aspect-[1.15] w-1/3 max-w-24 rounded-image" />
        <View className="flex-1 gap-1">
          <Text variant="heading" numberOfLines={1}>
            {name}
          </Text>
          <RatingSummary rating={attraction.rating} />
          <Text variant="caption" color="foreground-muted" numberOfLines={1}>
            {joinLabels(distance, ...attraction.tags)}
          </Text>
        </View>
        {!location && <Icon name="chevron-forward" size={16} color="foreground-muted" />}
      </Touchable>
      {location && (
        <Button
          size="small"
          icon="navigate"
          label="导航"
          onPress={() => startNavigation({ name, location })}
          className="min-h-11"
        />
      )}
    </View>
  );
}
