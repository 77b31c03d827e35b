import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** A row of filter chips that scrolls sideways, with an optional fixed control at its end. */
export function FilterBar({ trailing, children }: PropsWithChildren<{ trailing?: ReactNode }>): ReactElement {
  return (
    <View className="flex-row items-center">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View className="flex-row items-center gap-2 px-4 pb-2.5 pt-2">{children}</View>
      </ScrollView>
      {trailing && <View className="pr-1.5">{trailing}</View>}
    </View>
  );
}
