import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { cn } from '@/utils/cn';

/** One grey block; `className` gives its size. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={cn('rounded-full bg-surface-muted', className)} />;
}

/** Pulses the skeletons inside it and announces them as loading. */
export function SkeletonGroup({ children }: PropsWithChildren): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="正在加载" style={[{ gap: 12 }, pulseStyle]}>
      {children}
    </Animated.View>
  );
}
