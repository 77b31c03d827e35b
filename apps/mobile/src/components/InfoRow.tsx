import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/design-system';

interface InfoRowProps extends PropsWithChildren {
  icon: IconName;
  trailing?: ReactNode;
}

/** One fact on a detail screen, such as its hours or address. */
export function InfoRow({ icon, trailing, children }: InfoRowProps): ReactElement {
  return (
    <View className="min-h-[52px] flex-row items-center gap-3">
      <Icon name={icon} size={18} color="foreground-muted" />
      <View className="flex-1 py-3">{children}</View>
      {trailing && <View className="flex-row items-center">{trailing}</View>}
    </View>
  );
}
