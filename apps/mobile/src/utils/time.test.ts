import { DAY_MS, formatRelativeTime, HOUR_MS, MINUTE_MS } from './time';

const NOW_MS = new Date(2027, 1, 5, 12).getTime();

it.each([
  [-MINUTE_MS, '刚刚'],
  [10 * MINUTE_MS, '10 分钟前'],
  [2 * HOUR_MS, '2 小时前'],
  [3 * DAY_MS, '3 天前'],
  [29 * DAY_MS, '29 天前'],
  [30 * DAY_MS, '1月6日'],
  [46 * DAY_MS, '2026年12月21日'],
])('formatRelativeTime shows %d ms ago as %s', (elapsedMs, expected) => {
  expect(formatRelativeTime(NOW_MS - elapsedMs, NOW_MS)).toBe(expected);
});
