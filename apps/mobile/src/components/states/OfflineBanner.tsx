import type { ReactElement } from 'react';

import { Notice } from '@/design-system';
import { useNowMs } from '@/store/clock.store';
import { useIsOffline } from '@/store/connectivity.store';
import { formatRelativeTime } from '@/utils/time';

interface OfflineBannerProps {
  /** When the content below the banner was fetched. */
  updatedAtMs: number;
  className?: string;
}

export function OfflineBanner({ updatedAtMs, className }: OfflineBannerProps): ReactElement | null {
  const nowMs = useNowMs();
  if (!useIsOffline()) return null;
  const age = formatRelativeTime(updatedAtMs, nowMs).replace('刚刚', '刚才').replace(/^\d/, ' $&');
  return (
    <Notice tone="warning" icon="cloud-offline" className={className}>
      {updatedAtMs > 0 ? `当前离线，显示的是${age}的内容` : '当前离线'}
    </Notice>
  );
}
