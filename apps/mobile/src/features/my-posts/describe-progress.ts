import type { Schemas } from '@jianlin/api-schema';

import { DAY_MS, formatDate, formatRelativeTime } from '@/utils/time';

/** Returns the time that matters to the author in the post's status. */
export function describeProgress(
  { status, submittedAt, expiresAt }: Schemas['PostState'],
  nowMs: number,
): string {
  if (status === 'pending') return '结果会在通知里告诉你';
  if (!expiresAt) return formatRelativeTime(submittedAt, nowMs);
  if (status === 'expired') return `${formatDate(expiresAt, nowMs)}到期`;

  const remainingMs = Date.parse(expiresAt) - nowMs;
  return remainingMs < DAY_MS ? '即将到期' : `还剩 ${Math.round(remainingMs / DAY_MS)} 天`;
}
