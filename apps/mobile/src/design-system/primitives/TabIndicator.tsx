import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { SPRING_CONFIG } from '../tokens/effects';

const INDICATOR_WIDTH = 22;
const EDGE_STYLES = { top: { top: 0 }, bottom: { bottom: 4 } };

/** The accent bar that slides to `centerX` along an edge of its parent. */
export function TabIndicator({ centerX, edge }: { centerX: number; edge: 'top' | 'bottom' }): ReactElement {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(centerX - INDICATOR_WIDTH / 2, SPRING_CONFIG) }],
  }));
  return (
    <Animated.View
      style={[{ position: 'absolute', left: 0, width: INDICATOR_WIDTH }, EDGE_STYLES[edge], slideStyle]}
    >
      <View className="h-[3px] rounded-full bg-accent" />
    </Animated.View>
  );
}
