import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, LightStatusBar, Text, TextButton, Touchable } from '@/design-system';
import { LocationLabel } from '@/features/location';

export function HomeHeader(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="gap-1.5 px-4 pb-2.5" style={{ paddingTop: top + 2 }}>
      <LightStatusBar />
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="title" color="on-image" className="shrink-0" style={{ fontSize: 22 }}>
          柬邻
        </Text>
        <LocationLabel />
        <TextButton
          icon="shield-checkmark"
          label="求助"
          color="on-image"
          onPress={() => router.navigate('/emergency')}
          className="ml-auto"
        />
      </View>
      <View className="flex-row items-center rounded-full bg-surface">
        <Touchable
          onPress={() => router.navigate({ pathname: '/search', params: { focusedAt: Date.now() } })}
          className="min-h-11 flex-1 flex-row items-center gap-2 pl-3.5"
        >
          <Icon name="search-outline" size={19} />
          <Text color="foreground-muted" numberOfLines={1} className="shrink">
            搜商家、服务或行业
          </Text>
        </Touchable>
        <View className="h-4 w-px bg-border" />
        <TextButton
          icon="map"
          label="地图找店"
          color="primary"
          onPress={() => router.navigate('/merchants/map')}
          className="px-3.5"
        />
      </View>
    </View>
  );
}
