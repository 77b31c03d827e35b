import { create } from 'zustand';

const useClockStore = create<{ nowMs: number }>(() => ({ nowMs: Date.now() }));

export function updateClock(): void {
  useClockStore.setState({ nowMs: Date.now() });
}

/** The current time for rendering. It advances twice a minute and on return from the background. */
export function useNowMs(): number {
  return useClockStore((state) => state.nowMs);
}
