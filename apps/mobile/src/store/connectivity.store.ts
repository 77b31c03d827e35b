import { create } from 'zustand';

export const useConnectivityStore = create<{ isOffline: boolean }>(() => ({ isOffline: false }));

/** True while the API is unreachable, whatever the system says about the connection. */
export function useIsOffline(): boolean {
  return useConnectivityStore((state) => state.isOffline);
}
