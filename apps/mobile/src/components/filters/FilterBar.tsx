import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { usePalette } from '@/design-system';

const FADE_WIDTH = 16;

/** A row of filter chips that scrolls sideways, with an optional fixed control at its end. */
export function FilterBar({ trailing, children }: PropsWithChildren<{ trailing?: ReactNode }>): ReactElement {
  return (
    <View className="flex-row items-center">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View className="flex-row items-center gap-2 px-4 pb-2.5 pt-2">{children}</View>
      </ScrollView>
      {trailing && (
        <View className="pr-1.5">
          <EdgeFade />
          {trailing}
        </View>
      )}
    </View>
  );
}

/** Fades out the chips that scroll under the left edge of its parent. */
function EdgeFade(): ReactElement {
  const { canvas } = usePalette();
  return (
    <LinearGradient
      colors={[`${canvas}00`, canvas]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={{
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: -FADE_WIDTH,
        width: FADE_WIDTH,
        pointerEvents: 'none',
      }}
    />
  );
}
