import type { Schemas } from '@jianlin/api-schema';
import { Alert, Button, Flex } from 'antd';
import { type ReactElement, useState } from 'react';

import { PostContentView } from '@/components/PostContentView';
import { ReasonDialog } from '@/components/ReasonDialog';
import { ToneTag } from '@/components/Tone';
import { UserRecordView } from '@/components/UserRecordView';
import { POST_KIND_LABELS } from '@/constants/labels';
import { listRejectionReasons } from '@/constants/reasons';
import { useWriteMutation } from '@/services/query-hooks';
import { formatDateTime } from '@/utils/time';

import styles from './ModerationQueue.module.css';
import { approvePost, rejectPost } from './queries';
import { useQueueShortcut } from './use-queue-shortcut';

interface PostDecisionPanelProps {
  post: Schemas['ModeratedPost'];
  isReloaded?: boolean;
  onDecide: (decision: Promise<unknown>) => Promise<void>;
}

export function PostDecisionPanel({
  post: { state, content, author },
  isReloaded,
  onDecide,
}: PostDecisionPanelProps): ReactElement {
  const [isRejecting, setIsRejecting] = useState(false);
  const approval = useWriteMutation(() => onDecide(approvePost(state)), '已通过');
  const isDeciding = isRejecting || approval.isPending;

  useQueueShortcut('a', () => {
    if (!isDeciding) approval.mutate();
  });
  useQueueShortcut('r', () => {
    if (!isDeciding) setIsRejecting(true);
  });

  return (
    <article className={styles.panel}>
      <div className={styles.post} tabIndex={0}>
        {isReloaded && <Alert type="warning" showIcon title="作者在你审核期间做了修改，下面是最新版本" />}
        <Flex gap={8} align="center">
          <ToneTag tone="primary">{POST_KIND_LABELS[state.kind]}</ToneTag>
          {state.revision > 1 && <ToneTag tone="info">第 {state.revision} 次提交</ToneTag>}
          <span className="caption">{formatDateTime(state.submittedAt)} 提交</span>
        </Flex>
        <PostContentView content={content} />
        {author && <UserRecordView user={author} />}
      </div>
      <div className={styles.actions}>
        <Button
          danger
          size="large"
          aria-keyshortcuts="R"
          disabled={approval.isPending}
          onClick={() => setIsRejecting(true)}
        >
          驳回
        </Button>
        <Button
          type="primary"
          size="large"
          aria-keyshortcuts="A"
          loading={approval.isPending}
          onClick={() => approval.mutate()}
        >
          通过，看下一条
        </Button>
      </div>
      {isRejecting && (
        <ReasonDialog
          actionLabel="驳回"
          title={`驳回这条${POST_KIND_LABELS[state.kind]}`}
          consequence="作者会在通知里看到原因，修改后可以重新提交。"
          presetReasons={listRejectionReasons(state.kind)}
          onSubmit={(reason) => onDecide(rejectPost(state, reason))}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </article>
  );
}
