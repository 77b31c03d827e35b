import type { Schemas } from '@jianlin/api-schema';
import { Alert, Card, Flex } from 'antd';
import { type ReactElement, useState } from 'react';

import { RowButton } from '@/components/Buttons';
import { PostContentView } from '@/components/PostContentView';
import { type Tone, ToneTag } from '@/components/Tone';
import { POST_KIND_LABELS } from '@/constants/labels';
import { formatDateTime } from '@/utils/time';

import { RemovalDialog } from './EnforcementDialogs';
import { removePost } from './queries';

const STATUS_TAGS: Record<Schemas['PostStatus'], { label: string; tone: Tone }> = {
  pending: { label: '审核中', tone: 'warning' },
  published: { label: '已发布', tone: 'primary' },
  rejected: { label: '未通过', tone: 'danger' },
  expired: { label: '已过期', tone: 'neutral' },
};

/** Approval applies these to a shop or an account, so there is no post to take down. */
const APPLIED_KINDS: Schemas['PostKind'][] = ['shop_claim', 'shop_onboarding', 'shop_edit', 'nickname'];

/** A post in any status. A published one can be taken down. */
export function PostCard({ post: { state, content } }: { post: Schemas['ModeratedPost'] }): ReactElement {
  const [isRemoving, setIsRemoving] = useState(false);
  const statusTag = STATUS_TAGS[state.status];
  return (
    <Card>
      <Flex vertical gap={12}>
        <Flex gap={8} align="center">
          <ToneTag>{POST_KIND_LABELS[state.kind]}</ToneTag>
          <ToneTag tone={statusTag.tone}>{statusTag.label}</ToneTag>
          <span className="caption" style={{ flex: 1 }}>
            {formatDateTime(state.submittedAt)}
          </span>
          {state.status === 'published' && !APPLIED_KINDS.includes(state.kind) && (
            <RowButton danger onClick={() => setIsRemoving(true)}>
              下架
            </RowButton>
          )}
        </Flex>
        {state.rejectionReason && <Alert type="error" title={`原因：${state.rejectionReason}`} />}
        <PostContentView content={content} />
      </Flex>
      {isRemoving && (
        <RemovalDialog
          onSubmit={(reason) => removePost(state, reason)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Card>
  );
}
