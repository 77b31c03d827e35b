import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, type PropsWithChildren, type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, type IconButtonVariant } from '../primitives/IconButton';
import { Text } from '../primitives/Text';

/** True where a tab bar or an action bar already covers the home indicator. */
export const HasBottomBarContext = createContext(false);

/** The space that scrolling content must leave below itself. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(HasBottomBarContext) ? 0 : bottom;
}

/** Returns to the previous screen, or to the home tab after a deep link. */
export function closeScreen(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function BackButton({ variant }: { variant?: IconButtonVariant }): ReactElement {
  return <IconButton icon="chevron-back" label="返回" variant={variant} onPress={closeScreen} />;
}

/** Makes the status bar white while the screen, whose top is dark, has focus. */
export function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

/** Makes the status bar black while the screen, whose top is pale in both colour schemes, has focus. */
export function DarkStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="dark" /> : null;
}

interface ScreenProps extends PropsWithChildren {
  /** Adds a header with a back button. Tab screens leave it out and draw their own. */
  title?: string;
  headerRight?: ReactNode;
  /** An `ActionBar`. */
  footer?: ReactNode;
}

export function Screen({ title, headerRight, footer, children }: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const hasBottomBar = use(HasBottomBarContext) || Boolean(footer);
  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: top }}>
      {title !== undefined && (
        <View className="h-12 flex-row items-center justify-between px-1.5">
          <BackButton />
          {title !== '' && (
            <View className="absolute inset-x-20 inset-y-0 items-center justify-center">
              <Text role="heading" variant="heading" numberOfLines={1}>
                {title}
              </Text>
            </View>
          )}
          <View className="flex-row items-center pr-2">{headerRight}</View>
        </View>
      )}
      <HasBottomBarContext value={hasBottomBar}>
        <View className="flex-1">{children}</View>
      </HasBottomBarContext>
      {footer}
    </View>
  );
}
