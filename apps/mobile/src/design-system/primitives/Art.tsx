import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse } from 'react-native-svg';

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

/** A halo behind the art, and bubbles that only a wide cover reaches. */
const COVER_CIRCLES = [
  { cx: 90, cy: 50, r: 42 },
  { cx: 90, cy: 50, r: 58 },
  { cx: 6, cy: 72, r: 17 },
  { cx: 23, cy: 47, r: 3.5 },
  { cx: 175, cy: 56, r: 12 },
  { cx: 157, cy: 77, r: 5 },
];

/** Fills its parent with art on a gradient, in place of a photo. `variantKey` picks the gradient. */
export function ArtCover({ source, variantKey }: { source: ArtSource; variantKey: string }): ReactElement {
  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center">
      <LinearGradient colors={pickVariant(COVER_GRADIENTS, variantKey)} style={StyleSheet.absoluteFill} />
      <Svg
        viewBox="0 0 180 100"
        preserveAspectRatio="xMidYMid slice"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        {COVER_CIRCLES.map((circle, index) => (
          <Circle key={index} fill="white" opacity={0.2} {...circle} />
        ))}
      </Svg>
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
