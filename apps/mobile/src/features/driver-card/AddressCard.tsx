import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeaderBackdrop, MapPreview } from '@/components';
import { Card, type ColorName, Text } from '@/design-system';

import { type DriverAddress, type DriverDestination, KHMER_REQUEST } from './driver-address';

interface AddressCardProps {
  address: DriverAddress;
  destination: DriverDestination;
}

export function AddressCard({ address, destination: { name, location } }: AddressCardProps): ReactElement {
  const [primaryName, secondaryName] = address.names;
  return (
    <Card className="overflow-hidden p-0">
      <View className="items-center px-4 py-5">
        <HeaderBackdrop />
        <LargeLine text={KHMER_REQUEST} fontSize={30} color="on-image" />
        <Text variant="caption" color="on-image" className="text-center">
          Please take me here · 请送我到这里
        </Text>
      </View>
      <View className="gap-1.5 px-4 py-6">
        <LargeLine text={primaryName} fontSize={30} />
        <LargeLine text={secondaryName} fontSize={24} />
        <LargeLine text={address.street} fontSize={address.street.length > 20 ? 22 : 34} color="primary" />
        <LargeLine text={address.khmerDistrict} fontSize={22} />
        <Text variant="article" color="foreground-secondary" className="text-center">
          {address.englishDistrict}
        </Text>
        <Text variant="caption" color="foreground-muted" className="text-center">
          {address.chineseSummary}
        </Text>
      </View>
      {location && <MapPreview destination={{ name, location }} className="h-44 rounded-none" />}
    </Card>
  );
}

interface LargeLineProps {
  text: string | undefined;
  fontSize: number;
  color?: ColorName;
}

function LargeLine({ text, fontSize, color }: LargeLineProps): ReactElement | null {
  if (!text) return null;
  // Khmer stacks consonants below the baseline and vowels above it; a normal line height clips them.
  const isKhmer = /[\u1780-\u17ff]/.test(text);
  return (
    <Text
      selectable
      font={isKhmer ? 'khmer' : 'bold'}
      color={color}
      className="text-center"
      style={{ fontSize, lineHeight: Math.round(fontSize * (isKhmer ? 1.8 : 1.3)) }}
    >
      {text}
    </Text>
  );
}
