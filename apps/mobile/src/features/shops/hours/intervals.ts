import type { Schemas } from '@jianlin/api-schema';

import { DAY_MINUTES, parseClockTime } from '@/utils/time';

export type Interval = Schemas['OpeningInterval'];
export type DayMode = 'timed' | 'allDay' | 'closed';

export const MAX_INTERVAL_COUNT = 4;

export const INTERVALS_BY_MODE: Record<DayMode, Interval[]> = {
  timed: [{ open: '09:00', close: '21:00' }],
  allDay: [{ open: '00:00', close: '24:00' }],
  closed: [],
};

export function getDayMode([first, ...others]: Interval[]): DayMode {
  if (!first) return 'closed';
  return others.length === 0 && first.open === '00:00' && first.close === '24:00' ? 'allDay' : 'timed';
}

function addHours(time: string, hourCount: number): string {
  return `${String((Number(time.slice(0, 2)) + hourCount) % 24).padStart(2, '0')}${time.slice(2)}`;
}

export function endsOnNextDay({ open, close }: Interval): boolean {
  return close <= open;
}

/** Adds a three-hour shift that starts two hours after the last one ends. */
export function appendInterval(intervals: Interval[]): Interval[] {
  const lastClose = intervals.at(-1)?.close ?? '00:00';
  return [...intervals, { open: addHours(lastClose, 2), close: addHours(lastClose, 5) }];
}

export function sortIntervals(intervals: Interval[]): Interval[] {
  return [...intervals].sort((first, second) => parseClockTime(first.open) - parseClockTime(second.open));
}

export function hasOverlap(intervals: Interval[]): boolean {
  return sortIntervals(intervals).some((interval, index, sorted) => {
    const next = sorted[index + 1];
    const closingMinute = parseClockTime(interval.close) + (endsOnNextDay(interval) ? DAY_MINUTES : 0);
    return next !== undefined && closingMinute > parseClockTime(next.open);
  });
}
