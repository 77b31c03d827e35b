import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { cn } from '@/utils/cn';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { SPRING_CONFIG } from '../tokens/effects';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? 20 : 0, SPRING_CONFIG) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-11 flex-row items-center justify-between gap-3"
    >
      <Text font="medium" className="shrink">
        {label}
      </Text>
      <View className="w-[50px] items-start p-0.5">
        <View
          className={cn(
            'absolute inset-0 rounded-full',
            isOn ? 'bg-primary' : 'bg-foreground-muted opacity-40',
          )}
        />
        <Animated.View style={thumbStyle}>
          <View className="h-[26px] w-[26px] rounded-full bg-white" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
