import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, TONES } from '@/design-system';
import { cn } from '@/utils/cn';
import { pickVariant } from '@/utils/text';

const AVATAR_TONES = ['warning', 'primary', 'info', 'danger'] as const;

/** The first character of the nickname, on a tint that the nickname determines. */
export function Avatar({ nickname, size = 36 }: { nickname: string; size?: number }): ReactElement {
  const { background, color } = TONES[pickVariant(AVATAR_TONES, nickname)];
  return (
    <View
      aria-hidden
      className={cn('items-center justify-center rounded-full', background)}
      style={{ width: size, height: size }}
    >
      <Text
        font="bold"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {[...nickname][0]}
      </Text>
    </View>
  );
}
