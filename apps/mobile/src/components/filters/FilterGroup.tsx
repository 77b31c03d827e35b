import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/design-system';

/** A titled group of controls in a sheet. */
export function FilterGroup({
  title,
  hint,
  children,
}: PropsWithChildren<{ title: string; hint?: string }>): ReactElement {
  return (
    <View role="group" aria-label={title} className="gap-2.5 pb-4">
      <View className="flex-row items-baseline gap-1.5">
        <Text font="medium">{title}</Text>
        {hint ? (
          <Text variant="caption" color="foreground-muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
