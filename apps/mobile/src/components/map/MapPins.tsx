import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Art, type ArtSource, Icon, Text } from '@/design-system';
import { cn } from '@/utils/cn';

const PIN_SHADOW = { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)' };

interface MapPinProps {
  art?: ArtSource;
  /** A name or a price. */
  label?: string;
  isSelected?: boolean;
}

export function MapPin({ art, label, isSelected }: MapPinProps): ReactElement {
  // A marker is clipped to its view, so the padding makes room for the shadow.
  return (
    <View className="p-1">
      <View
        className={cn(
          'min-h-9 min-w-9 flex-row items-center justify-center gap-1 rounded-full border-2 border-white',
          label && 'px-2',
          isSelected ? 'bg-primary' : 'bg-surface-raised',
        )}
        style={PIN_SHADOW}
      >
        {art !== undefined && <Art source={art} size={22} />}
        {label ? (
          <Text
            variant="caption"
            font="bold"
            color={isSelected ? 'on-primary' : 'foreground'}
            numberOfLines={1}
            className="max-w-32"
          >
            {label}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function ClusterPin({ count, unit }: { count: number; unit?: string }): ReactElement {
  return (
    <View className="rounded-full p-1">
      <View className="absolute inset-0 rounded-full bg-primary opacity-25" />
      <View className="h-9 min-w-9 items-center justify-center rounded-full bg-primary px-1.5">
        <Text variant="caption" font="bold" color="on-primary" numberOfLines={1}>
          {count >= 10_000 ? `${(count / 10_000).toFixed(1)}万` : count}
          {unit}
        </Text>
      </View>
    </View>
  );
}

/** A pin whose tip is at the centre of its view. */
export function PointerPin(): ReactElement {
  return (
    <View className="h-20">
      <Icon name="location" size={40} color="primary" />
    </View>
  );
}

export function UserLocationDot(): ReactElement {
  return (
    <View className="h-9 w-9 items-center justify-center">
      <View className="absolute inset-0 rounded-full bg-info opacity-20" />
      <View className="h-[18px] w-[18px] rounded-full border-[3px] border-white bg-info" />
    </View>
  );
}
