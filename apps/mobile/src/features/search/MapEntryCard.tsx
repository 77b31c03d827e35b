import pinArt from '@lobehub/fluent-emoji-3d/assets/1f4cd.webp';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Art, Card, Text, usePalette } from '@/design-system';

export function MapEntryCard(): ReactElement {
  const palette = usePalette();
  return (
    <Card onPress={() => router.navigate('/merchants/map')} className="h-28 justify-center gap-0.5">
      <View aria-hidden className="absolute inset-y-0 right-0 w-[220px] overflow-hidden rounded-r-card">
        <Svg width={220} height={112}>
          <Rect width={220} height={112} fill={palette['surface-muted']} />
          <Path
            d="M0 38L220 12M0 108L220 82M34 0L48 112M78 0L92 112M186 0L200 112"
            stroke={palette.surface}
            strokeWidth={4}
          />
          <Path d="M0 74L220 48" stroke={palette.accent} strokeOpacity={0.35} strokeWidth={6} />
          <Path d="M108 0Q112 56 134 112H188Q164 56 160 0Z" fill={palette['info-subtle']} />
          <Path d="M108 0Q112 56 134 112H188Q164 56 160 0Z" fill={palette.info} fillOpacity={0.2} />
        </Svg>
        <LinearGradient
          colors={[palette.surface, `${palette.surface}00`]}
          start={{ x: 0, y: 0 }}
          end={{ x: 0.5, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
        <View className="absolute right-8 top-7">
          <Art source={pinArt} size={52} />
        </View>
      </View>
      <Text variant="heading">地图找店</Text>
      <Text variant="caption" color="foreground-secondary">
        看看附近有哪些店
      </Text>
    </Card>
  );
}
