import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, TONES } from '@/design-system';
import { cn } from '@/utils/cn';
import { pickVariant } from '@/utils/text';

const AVATAR_TONES = ['warning', 'primary', 'info', 'danger'] as const;
/** Many nicknames share these prefixes, as in 小满, 老陈 and 阿杰. */
const FAMILIAR_PREFIX_PATTERN = /^[小老阿](?=\S)/;

/** The first distinctive character of the nickname, on a tint that the nickname determines. */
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
        {[...nickname.replace(FAMILIAR_PREFIX_PATTERN, '')][0]}
      </Text>
    </View>
  );
}
