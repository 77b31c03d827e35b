import type { PropsWithChildren, ReactElement } from 'react';

import { Notice } from '@/design-system';
import { useRelativeTime } from '@/store/clock.store';
import { useIsOffline } from '@/store/connectivity.store';

interface OfflineBannerProps {
  /** When the content below the banner was fetched. */
  updatedAtMs: number;
  className?: string;
}

/** Says how old the cached content is while the app is offline. */
export function OfflineBanner({ updatedAtMs, className }: OfflineBannerProps): ReactElement {
  const age = useRelativeTime(updatedAtMs).replace('刚刚', '刚才');
  const spacedAge = /^\d/.test(age) ? ` ${age}` : age;
  return (
    <OfflineNotice className={className}>
      {updatedAtMs > 0 ? `当前离线，显示的是${spacedAge}的内容` : '当前离线'}
    </OfflineNotice>
  );
}

/** Shows its text only while the app is offline. */
export function OfflineNotice({
  className,
  children,
}: PropsWithChildren<{ className?: string }>): ReactElement | null {
  if (!useIsOffline()) return null;
  return (
    <Notice tone="warning" icon="cloud-offline" className={className}>
      {children}
    </Notice>
  );
}
