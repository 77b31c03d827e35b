import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
} from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ActionBar, Screen, useBottomInset } from '@/design-system';

/** Room for the action bar, and for the counter or error below the focused input. */
const KEYBOARD_CLEARANCE = 120;

export const ScrollToFieldContext = createContext<(field: View) => void>(() => undefined);

interface FormScreenProps extends PropsWithChildren {
  title?: string;
  headerRight?: ReactNode;
  /** The submit button. It stays above the keyboard. */
  actions?: ReactNode;
}

export function FormScreen({ title, headerRight, actions, children }: FormScreenProps): ReactElement {
  return (
    <Screen title={title} headerRight={headerRight} footer={actions && <ActionBar>{actions}</ActionBar>}>
      <FormScrollView>{children}</FormScrollView>
    </Screen>
  );
}

interface FormScrollViewProps extends PropsWithChildren {
  /** The space kept between the caret and the keyboard. */
  keyboardClearance?: number;
}

/** Keeps the focused input above the keyboard, and lets a failed submit scroll to the first invalid field. */
export function FormScrollView({
  keyboardClearance = KEYBOARD_CLEARANCE,
  children,
}: FormScrollViewProps): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const bottomInset = useBottomInset();

  const scrollToField = useCallback((field: View) => {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - 24) }),
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={keyboardClearance}
      keyboardShouldPersistTaps="handled"
    >
      <View
        ref={contentRef}
        collapsable={false}
        className="gap-3 px-4 pt-1"
        style={{ paddingBottom: bottomInset + 16 }}
      >
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
