import type { Schemas } from '@jianlin/api-schema';

import { formatDayHours, getOpenStatus } from './opening-hours';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'] as const;
type Day = (typeof DAYS)[number];

function buildIntervals(ranges: string[]): Schemas['OpeningInterval'][] {
  return ranges.map((range) => ({ open: range.slice(0, 5), close: range.slice(6) }));
}

function buildHours(rangesByDay: Partial<Record<Day, string[]>>): Schemas['WeeklyHours'] {
  return DAYS.map((day) => buildIntervals(rangesByDay[day] ?? []));
}

function buildDailyHours(...ranges: string[]): Schemas['WeeklyHours'] {
  return DAYS.map(() => buildIntervals(ranges));
}

/** 2024-01-01 is a Monday. */
function getPhnomPenhTime(day: Day, time: string): number {
  return Date.parse(`2024-01-0${DAYS.indexOf(day) + 1}T${time}:00+07:00`);
}

describe('getOpenStatus', () => {
  it.each<[Day, string, string]>([
    ['Fri', '01:00', 'closed'],
    ['Fri', '17:00', 'open'],
    ['Sat', '02:29', 'open'],
    ['Sat', '02:30', 'closingSoon'],
    ['Sat', '03:00', 'closed'],
  ])('with Friday 17:00–03:00, on %s at %s is %s', (day, time, expected) => {
    const hours = buildHours({ Fri: ['17:00-03:00'] });

    expect(getOpenStatus(hours, getPhnomPenhTime(day, time)).state).toBe(expected);
  });

  it('joins intervals that meet at midnight', () => {
    const hours = buildHours({ Mon: ['18:00-24:00'], Tue: ['00:00-02:00'] });

    expect(getOpenStatus(hours, getPhnomPenhTime('Mon', '23:45'))).toEqual({
      state: 'open',
      detail: '至次日 02:00',
    });
  });

  it('names the second shift during a break', () => {
    const hours = buildDailyHours('10:30-14:00', '17:00-22:00');

    expect(getOpenStatus(hours, getPhnomPenhTime('Wed', '15:00'))).toEqual({
      state: 'closed',
      detail: '17:00 开始营业',
    });
  });

  it('carries Sunday night into Monday', () => {
    const hours = buildHours({ Sun: ['20:00-02:00'] });

    expect(getOpenStatus(hours, getPhnomPenhTime('Mon', '01:00'))).toEqual({
      state: 'open',
      detail: '至 02:00',
    });
  });

  it('uses Phnom Penh time when it is 22:30 in Beijing', () => {
    const status = getOpenStatus(buildDailyHours('09:00-22:00'), Date.parse('2024-01-03T22:30:00+08:00'));

    expect(status).toEqual({ state: 'closingSoon', detail: '22:00 结束' });
  });

  it.each([
    [buildDailyHours('00:00-24:00'), '24 小时营业'],
    [buildDailyHours('09:00-24:00'), '至 24:00'],
    [buildDailyHours('09:00-18:00'), '明天 09:00 开始营业'],
    [buildHours({ Mon: ['09:00-18:00'] }), '周一 09:00 开始营业'],
    [buildHours({}), '暂停营业'],
  ])('describes the next change on Friday at 20:00 (%#)', (hours, expected) => {
    expect(getOpenStatus(hours, getPhnomPenhTime('Fri', '20:00')).detail).toBe(expected);
  });
});

it.each([
  [
    ['10:30-14:00', '17:00-22:00'],
    ['10:30–14:00', '17:00–22:00'],
  ],
  [['11:00-02:00'], ['11:00–次日 02:00']],
  [['00:00-24:00'], ['全天']],
  [[], ['休息']],
])('formatDayHours formats %j as %j', (ranges, expected) => {
  expect(formatDayHours(buildIntervals(ranges))).toEqual(expected);
});
