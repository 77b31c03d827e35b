import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ImageViewerHost } from '@/components';
import { ActionSheetHost, DialogHost, OverlayBackground, ThemeRoot, ToastHost } from '@/design-system';
import { useSettingsStore } from '@/store/settings.store';

import { CatalogProvider } from './CatalogProvider';
import { ServicesProvider } from './ServicesProvider';

export function RootProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <ServicesProvider>
      <CatalogProvider>
        <InterfaceProviders>{children}</InterfaceProviders>
      </CatalogProvider>
    </ServicesProvider>
  );
}

function InterfaceProviders({ children }: PropsWithChildren): ReactElement {
  const theme = useSettingsStore((settings) => settings.theme);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeRoot preference={theme}>
          <BottomSheetModalProvider>
            <OverlayBackground>{children}</OverlayBackground>
            <ActionSheetHost />
          </BottomSheetModalProvider>
          <ImageViewerHost />
          <DialogHost />
          <ToastHost />
        </ThemeRoot>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
