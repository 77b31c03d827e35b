import type { Schemas } from '@jianlin/api-schema';

import { DAY_MINUTES, MINUTE_MS, parseClockTime } from '@/utils/time';

type WeeklyHours = Schemas['WeeklyHours'];

interface OpenStatus {
  state: 'open' | 'closingSoon' | 'closed';
  /** The next change: "至次日 02:00", "20:00 结束" or "17:00 开始营业". */
  detail: string;
}

/** Minutes since Monday 00:00 of the current week; `end` is exclusive. */
interface MinuteRange {
  start: number;
  end: number;
}

export const WEEKDAY_NAMES = ['周一', '周二', '周三', '周四', '周五', '周六', '周日'];

const WEEK_MINUTES = 7 * DAY_MINUTES;
const CLOSING_SOON_MINUTES = 30;
/** Unix time starts on a Thursday at 07:00 in Phnom Penh, which has no daylight saving time. */
const EPOCH_MINUTE_OF_WEEK = 3 * DAY_MINUTES + 7 * 60;

function getMinuteOfWeek(nowMs: number): number {
  return (Math.floor(nowMs / MINUTE_MS) + EPOCH_MINUTE_OF_WEEK) % WEEK_MINUTES;
}

function getDayIndex(minute: number): number {
  return Math.floor(minute / DAY_MINUTES);
}

/** The weekday in Phnom Penh; Monday is 0. */
export function getWeekdayIndex(nowMs: number): number {
  return getDayIndex(getMinuteOfWeek(nowMs));
}

function formatClockTime(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Lists the open ranges of last week, this week and next week in order, with touching ranges joined. */
function listOpenRanges(hours: WeeklyHours): MinuteRange[] {
  const ranges = [...hours, ...hours, ...hours].flatMap((intervals, index) => {
    const dayStart = index * DAY_MINUTES - WEEK_MINUTES;
    return intervals.map(({ open, close }) => ({
      start: dayStart + parseClockTime(open),
      end: dayStart + parseClockTime(close) + (close <= open ? DAY_MINUTES : 0),
    }));
  });

  const joinedRanges: MinuteRange[] = [];
  for (const range of ranges.sort((first, second) => first.start - second.start)) {
    const previous = joinedRanges.at(-1);
    if (previous && range.start <= previous.end) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      joinedRanges.push(range);
    }
  }
  return joinedRanges;
}

export function getOpenStatus(hours: WeeklyHours, nowMs: number): OpenStatus {
  const now = getMinuteOfWeek(nowMs);
  const range = listOpenRanges(hours).find(({ end }) => end > now);
  if (!range) return { state: 'closed', detail: '暂停营业' };

  if (range.start > now) {
    const dayIndex = getDayIndex(range.start);
    const dayLabel = ['', '明天 '][dayIndex - getDayIndex(now)] ?? `${WEEKDAY_NAMES[dayIndex % 7]} `;
    return { state: 'closed', detail: `${dayLabel}${formatClockTime(range.start % DAY_MINUTES)} 开始营业` };
  }
  if (range.end - range.start >= WEEK_MINUTES) return { state: 'open', detail: '24 小时营业' };

  // Midnight belongs to the day that it ends, as 24:00.
  const dayIndex = getDayIndex(range.end - 1);
  const closingTime = formatClockTime(range.end - dayIndex * DAY_MINUTES);
  if (range.end - now <= CLOSING_SOON_MINUTES) return { state: 'closingSoon', detail: `${closingTime} 结束` };
  const dayLabel = ['', '次日'][dayIndex - getDayIndex(now)] ?? WEEKDAY_NAMES[dayIndex % 7];
  return { state: 'open', detail: `至${dayLabel} ${closingTime}` };
}

/** Returns one label per interval, such as "11:00–次日 02:00", or "休息" for a day without any. */
export function formatDayHours(intervals: Schemas['OpeningInterval'][]): string[] {
  if (intervals.length === 0) return ['休息'];
  return intervals.map(({ open, close }) => {
    const closingTime = close === '00:00' ? '24:00' : close;
    if (open === '00:00' && closingTime === '24:00') return '全天';
    return `${open}–${closingTime <= open ? '次日 ' : ''}${closingTime}`;
  });
}
