import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRING_CONFIG } from '../tokens/effects';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

// nativewind ignores className on animated components, so the class is resolved inside the animated wrapper.
const AnimatedPressable = Animated.createAnimatedComponent((props: PressableProps & { ref?: Ref<View> }) => (
  <Pressable {...props} />
));

/** The one pressable surface: it shrinks and dims while pressed, and fades when disabled. */
export function Touchable({ role = 'button', disabled, style, ...props }: TouchableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled ? 0.45 : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.03 * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
