import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';

import { pickVariant } from '@/utils/text';

import { COVER_GRADIENTS, type Tint, TINTS } from '../tokens/tints';

/** A file imported from `@lobehub/fluent-emoji-3d/assets`. */
export type ArtSource = number;

export function Art({ source, size }: { source: ArtSource; size: number }): ReactElement {
  return <Image accessibilityLabel="" source={source} style={{ width: size, height: size }} />;
}

interface ArtCircleProps {
  source: ArtSource;
  tint?: Tint;
  size?: number;
}

export function ArtCircle({ source, tint = 'neutral', size = 54 }: ArtCircleProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: TINTS[tint] }}
    >
      <Art source={source} size={Math.round(size * 0.63)} />
    </View>
  );
}

/** Fills its parent with art on a gradient, in place of a photo. `variantKey` picks the gradient. */
export function ArtCover({ source, variantKey }: { source: ArtSource; variantKey: string }): ReactElement {
  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center">
      <LinearGradient colors={pickVariant(COVER_GRADIENTS, variantKey)} style={StyleSheet.absoluteFill} />
      <View className="aspect-square h-3/5 max-h-32">
        <Svg viewBox="0 0 100 14" style={{ position: 'absolute', top: '94%', width: '100%', height: '14%' }}>
          <Ellipse cx={50} cy={7} rx={38} ry={6} fill="black" opacity={0.1} />
        </Svg>
        <Image
          accessibilityLabel=""
          source={source}
          recyclingKey={variantKey}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}
