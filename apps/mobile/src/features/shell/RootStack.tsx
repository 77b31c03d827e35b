import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useVisitorFavoritesMerge } from '@/features/favorites';
import { usePolicyPrompt } from '@/features/policies';

import { NotFoundScreen } from './NotFoundScreen';
import { hasValidParams } from './route-validation';

/** From iOS 26 a swipe anywhere goes back, which on these screens would compete with panning the map. */
const MAP_ROUTE_NAMES = ['attractions/map', 'housing/map', 'location-picker', 'merchants/map', 'shops/pin'];

/**
 * Screens draw their own headers. A modal screen takes `animation: 'slide_from_bottom'`, not
 * `presentation: 'modal'`, which on iOS would cover the sheets and toasts that are mounted at the root.
 */
export function RootStack(): ReactElement {
  useVisitorFavoritesMerge();
  usePolicyPrompt();
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (hasValidParams(route) ? children : <NotFoundScreen />)}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="policies/update" options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="sign-in" options={{ animation: 'slide_from_bottom' }} />
      {MAP_ROUTE_NAMES.map((name) => (
        <Stack.Screen key={name} name={name} options={{ fullScreenGestureEnabled: false }} />
      ))}
    </Stack>
  );
}
