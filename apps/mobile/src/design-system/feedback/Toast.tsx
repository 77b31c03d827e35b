import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';

import { Text } from '../primitives/Text';

const TOAST_DURATION_MS = 2600;

const useToastStore = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  // Above the middle of the screen, where the keyboard cannot cover it.
  return (
    <View className="absolute inset-x-10 top-[42%] items-center" style={{ pointerEvents: 'none' }}>
      <View role="alert" className="rounded-input border border-white/10 bg-black/85 px-4 py-2.5">
        <Text color="on-image" className="text-center">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}
