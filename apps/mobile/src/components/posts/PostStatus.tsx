import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';

import { Notice, Tag, type Tone } from '@/design-system';

const STATUS_TAGS: Record<Schemas['PostStatus'], { label: string; tone: Tone }> = {
  pending: { label: '审核中', tone: 'warning' },
  published: { label: '已发布', tone: 'primary' },
  rejected: { label: '未通过', tone: 'danger' },
  expired: { label: '已过期', tone: 'neutral' },
};

export function PostStatusTag({ status }: { status: Schemas['PostStatus'] }): ReactElement {
  return <Tag {...STATUS_TAGS[status]} />;
}

export function RejectionNotice({ reason }: { reason: string | undefined }): ReactElement | null {
  return reason ? <Notice tone="danger" icon="alert-circle">{`原因：${reason}`}</Notice> : null;
}

/** Tells the author why nobody else sees the post. Renders nothing for a published one. */
export function PostStatusNotice({
  state,
}: {
  state: Schemas['PostState'] | undefined;
}): ReactElement | null {
  switch (state?.status) {
    case 'pending':
      return (
        <Notice tone="warning" icon="time">
          正在审核，通过前只有你能看到。
        </Notice>
      );
    case 'rejected':
      return (
        <Notice
          tone="danger"
          icon="alert-circle"
          title="未通过审核，只有你能看到"
        >{`原因：${state.rejectionReason}`}</Notice>
      );
    case 'expired':
      return (
        <Notice tone="neutral" icon="hourglass">
          这条信息已过期，重新发布后其他人才能看到。
        </Notice>
      );
    default:
      return null;
  }
}
