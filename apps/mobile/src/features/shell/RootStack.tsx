import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useVisitorFavoritesMerge } from '@/features/favorites';
import { usePolicyPrompt } from '@/features/policies';

/**
 * Screens draw their own headers. A modal screen takes `animation: 'slide_from_bottom'`, not
 * `presentation: 'modal'`, which on iOS would cover the sheets and toasts that are mounted at the root.
 */
export function RootStack(): ReactElement {
  useVisitorFavoritesMerge();
  usePolicyPrompt();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="policies/update" options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="sign-in" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  );
}
