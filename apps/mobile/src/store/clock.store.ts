import { create } from 'zustand';

import { formatRelativeTime } from '@/utils/time';

const useClockStore = create<{ nowMs: number }>(() => ({ nowMs: Date.now() }));

export function updateClock(): void {
  useClockStore.setState({ nowMs: Date.now() });
}

/** The current time for rendering. It advances twice a minute and on return from the background. */
export function useNowMs(): number {
  return useClockStore((state) => state.nowMs);
}

/** Formats the age of `time`. Unlike `useNowMs`, it re-renders the caller only when the text changes. */
export function useRelativeTime(time: string | number): string {
  return useClockStore((state) => formatRelativeTime(time, state.nowMs));
}
