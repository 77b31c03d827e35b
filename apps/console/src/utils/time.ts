import 'dayjs/locale/zh-cn';

import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

export function formatDate(timestamp: string): string {
  return dayjs(timestamp).format('YYYY年M月D日');
}

export function formatDateTime(timestamp: string): string {
  return dayjs(timestamp).format('YYYY年M月D日 HH:mm');
}

/** Returns the time since `timestamp`, such as "3 小时". */
export function formatElapsedTime(timestamp: string): string {
  return dayjs(timestamp).locale('zh-cn').fromNow(true);
}
