import { router } from 'expo-router';
import { create } from 'zustand';

import { useSessionStore } from '@/store/session.store';

const useInterruptedActionStore = create<{ action?: () => void }>(() => ({}));

/** Runs `action` at once for a member. A visitor is asked to sign in first, and `action` runs if they do. */
export function requireSignIn(action?: () => void): void {
  if (useSessionStore.getState().token) {
    action?.();
  } else {
    useInterruptedActionStore.setState({ action });
    router.navigate('/sign-in');
  }
}

/** Returns the action that is waiting for sign-in, and forgets it. */
export function takeInterruptedAction(): (() => void) | undefined {
  const { action } = useInterruptedActionStore.getState();
  useInterruptedActionStore.setState({ action: undefined });
  return action;
}
