import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const VERTICAL_PADDING = 10;

/** The row of actions at the bottom of a screen. It rides on top of the keyboard. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, VERTICAL_PADDING);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - VERTICAL_PADDING }}>
      <View
        className="flex-row items-center gap-2 border-t border-border bg-surface px-4"
        style={{ paddingTop: VERTICAL_PADDING, paddingBottom }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
