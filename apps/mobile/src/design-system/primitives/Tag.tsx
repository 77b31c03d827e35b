import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cn } from '@/utils/cn';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from '../tokens/tones';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const { background, color } = TONES[tone];
  return (
    <View className={cn('flex-row items-center gap-0.5 rounded-tag px-1.5 py-px', background)}>
      {icon && <Icon name={icon} size={11} color={color} />}
      <Text variant="micro" font="medium" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
