import { create } from 'zustand';

/** Written only by `services/session`, which keeps the token in secure storage. */
export const useSessionStore = create<{ token: string | null }>(() => ({ token: null }));

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null);
}
