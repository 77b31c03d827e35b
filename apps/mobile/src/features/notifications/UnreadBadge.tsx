import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PALETTES, Text } from '@/design-system';
import { cn } from '@/utils/cn';

import { useUnreadCount } from './queries';

const MAX_SHOWN_COUNT = 99;

/** The unread count, over the corner of its parent. `className` moves it. */
export function UnreadBadge({
  className = 'right-0.5 top-0.5',
}: {
  className?: string;
}): ReactElement | null {
  const unreadCount = useUnreadCount();
  if (unreadCount === 0) return null;
  return (
    <View
      aria-hidden
      className={cn(
        'absolute h-4 min-w-4 items-center justify-center rounded-full bg-accent px-1',
        className,
      )}
      style={{ pointerEvents: 'none' }}
    >
      <Text variant="micro" font="bold" allowFontScaling={false} style={{ color: PALETTES.light.foreground }}>
        {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
      </Text>
    </View>
  );
}
