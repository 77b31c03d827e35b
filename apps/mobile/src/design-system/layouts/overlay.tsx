import { type PropsWithChildren, type ReactElement, useEffect, useEffectEvent } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { create } from 'zustand';

import { useIntegrations } from '@/integrations';

const useOverlayStore = create(() => ({ openCount: 0 }));

function changeOpenCount(delta: number): void {
  useOverlayStore.setState(({ openCount }) => ({ openCount: openCount + delta }));
}

/** Makes a mounted sheet or dialog modal: it dismisses the keyboard, and Android's back button calls `onClose`. */
export function useOverlay(onClose: () => void): void {
  const { system } = useIntegrations();
  const handleBackPress = useEffectEvent(onClose);

  // The latest subscriber receives the back button, so subscribing once keeps the top overlay first.
  useEffect(() => system.interceptBackPress(() => handleBackPress()), [system]);

  useEffect(() => {
    Keyboard.dismiss();
    changeOpenCount(1);
    return () => changeOpenCount(-1);
  }, []);
}

/** Hides the screens from TalkBack while an overlay covers them, because Android ignores `aria-modal`. */
export function OverlayBackground({ children }: PropsWithChildren): ReactElement {
  const isCovered = useOverlayStore((state) => state.openCount > 0);
  return (
    <View collapsable={false} aria-hidden={isCovered && Platform.OS === 'android'} className="flex-1">
      {children}
    </View>
  );
}
