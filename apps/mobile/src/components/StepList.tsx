import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/design-system';
import { cn } from '@/utils/cn';

/** Numbered steps joined by a line. Titles must be unique. */
export function StepList({ steps }: { steps: { title: string; detail?: string }[] }): ReactElement {
  return (
    <View className="pt-1">
      {steps.map(({ title, detail }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={title} className="flex-row gap-3">
            <View className="items-center">
              <View className="h-6 w-6 items-center justify-center rounded-full bg-primary">
                <Text variant="caption" font="numeric" color="on-primary" allowFontScaling={false}>
                  {index + 1}
                </Text>
              </View>
              {!isLast && <View className="my-1 w-0.5 flex-1 rounded-full bg-primary-subtle" />}
            </View>
            <View className={cn('flex-1 gap-1 pt-px', !isLast && 'pb-4')}>
              <Text font="bold">{title}</Text>
              {detail ? (
                <Text selectable color="foreground-secondary">
                  {detail}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}
