import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { cn } from '@/utils/cn';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from '../tokens/tones';

interface NoticeProps extends PropsWithChildren {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  className?: string;
}

/** A tinted banner. Its children are text. */
export function Notice({
  tone = 'info',
  icon = 'information-circle',
  title,
  className,
  children,
}: NoticeProps): ReactElement {
  const { background, color } = TONES[tone];
  return (
    <View className={cn('flex-row gap-2 rounded-input px-3 py-2.5', background, className)}>
      <View className="pt-px">
        <Icon name={icon} size={17} color={color} />
      </View>
      <View className="flex-1">
        {title ? (
          <Text variant="caption" font="bold" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color={color}>
          {children}
        </Text>
      </View>
    </View>
  );
}
