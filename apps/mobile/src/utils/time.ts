export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = 24 * 60;

/** Returns "2026年1月6日" in the phone's time zone. */
export function formatFullDate(time: string | number): string {
  const date = new Date(time);
  return `${date.getFullYear()}年${date.getMonth() + 1}月${date.getDate()}日`;
}

/** Returns "1月6日" in the phone's time zone, with the year when it is not the year of `nowMs`. */
export function formatDate(time: string | number, nowMs: number): string {
  return formatFullDate(time).replace(`${new Date(nowMs).getFullYear()}年`, '');
}

/** Returns "刚刚", "10 分钟前", "2 小时前" or "3 天前", and the date from 30 days on. */
export function formatRelativeTime(time: string | number, nowMs: number): string {
  const elapsedMs = nowMs - new Date(time).getTime();
  if (elapsedMs < MINUTE_MS) return '刚刚';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} 分钟前`;
  if (elapsedMs < DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)} 小时前`;
  if (elapsedMs < 30 * DAY_MS) return `${Math.floor(elapsedMs / DAY_MS)} 天前`;
  return formatDate(time, nowMs);
}

/** Returns the minutes since midnight of an HH:MM time. */
export function parseClockTime(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}
