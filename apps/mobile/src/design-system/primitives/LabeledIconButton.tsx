import { type ReactElement, useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { SPRING_CONFIG } from '../tokens/effects';
import type { ColorName } from '../tokens/palette';

interface LabeledIconButtonProps {
  icon: IconName;
  label: string;
  /** Replaces `label` for screen readers, when only the icon shows the state. */
  spokenLabel?: string;
  color?: ColorName;
  onPress: () => void;
}

/** An icon above its label, as in an action bar. The icon pops when it changes. */
export function LabeledIconButton({
  icon,
  label,
  spokenLabel = label,
  color,
  onPress,
}: LabeledIconButtonProps): ReactElement {
  const scale = useSharedValue(1);
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const previousIconRef = useRef(icon);

  useEffect(() => {
    if (icon === previousIconRef.current) return;
    previousIconRef.current = icon;
    scale.set(withSequence(withTiming(1.35, { duration: 110 }), withSpring(1, SPRING_CONFIG)));
  }, [icon, scale]);

  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center"
    >
      <Animated.View style={iconStyle}>
        <Icon name={icon} size={22} color={color} />
      </Animated.View>
      <Text variant="micro" color="foreground-secondary" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}
