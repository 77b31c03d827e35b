import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/design-system';

/** Five Angkor towers on two terraces, in a 210 × 100 box. */
const TOWERS_PATH =
  'M0 100V88H22V76H30V68Q30 54 38 42Q46 54 46 68V76H58V58Q58 38 69 22Q80 38 80 58V76H91V46Q91 20 105 0' +
  'Q119 20 119 46V76H130V58Q130 38 141 22Q152 38 152 58V76H164V68Q164 54 172 42Q180 54 180 68V76H188V88H210V100Z';

/** Fills its parent with the jade gradient and the towers. */
export function HeaderBackdrop(): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      <LinearGradient
        colors={[palette['header-start'], palette['header-end']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Svg width={210} height={100} style={{ position: 'absolute', top: 16, right: 32 }}>
        <Path d={TOWERS_PATH} fill={palette['on-image']} opacity={0.09} />
      </Svg>
    </View>
  );
}
