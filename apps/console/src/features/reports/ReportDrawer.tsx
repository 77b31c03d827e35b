import type { Schemas } from '@jianlin/api-schema';
import { Alert, Button, Card, Drawer, Flex } from 'antd';
import { type ReactElement, useState } from 'react';
import { Link } from 'react-router';

import { ConfirmButton } from '@/components/Buttons';
import { PostContentView } from '@/components/PostContentView';
import { UserRecordView } from '@/components/UserRecordView';
import { hideListing } from '@/features/housing/queries';
import { RemovalDialog, SuspensionDialog } from '@/features/moderation/EnforcementDialogs';
import { formatDateTime } from '@/utils/time';

import { getTargetLabel, REASON_LABELS, RESOLUTION_LABELS } from './labels';
import { resolveReport } from './queries';

interface ReportProps {
  report: Schemas['Report'];
  onClose: () => void;
}

export function ReportDrawer({ report, onClose }: ReportProps): ReactElement {
  const { currentPost, resolution, resolvedAt } = report;
  return (
    <Drawer
      open
      title={`举报 · ${getTargetLabel(report)}`}
      size={720}
      onClose={onClose}
      footer={!resolution && <ReportActions report={report} onClose={onClose} />}
    >
      <Flex vertical gap={16}>
        {resolution && resolvedAt && (
          <Alert
            type="success"
            showIcon
            title={`${formatDateTime(resolvedAt)} ${RESOLUTION_LABELS[resolution]}`}
          />
        )}
        <Alert
          type={report.isUrgent ? 'error' : 'warning'}
          title={`${REASON_LABELS[report.reason]} · ${formatDateTime(report.createdAt)}`}
          description={<span className="user-text">{report.note || '举报人没有补充说明'}</span>}
        />
        <Card variant="outlined" title="被举报时的内容" extra={<TargetAction report={report} />}>
          <PostContentView content={report.snapshot} />
        </Card>
        {currentPost && currentPost.state.revision !== report.snapshotRevision && (
          <Card variant="outlined" title="作者修改后的内容">
            <PostContentView content={currentPost.content} />
          </Card>
        )}
        {report.poster && <UserRecordView user={report.poster} />}
      </Flex>
    </Drawer>
  );
}

/** Staff correct or hide what has no poster, and then close the report. */
function TargetAction({
  report: { targetType, targetId, snapshot },
}: Pick<ReportProps, 'report'>): ReactElement | null {
  switch (targetType) {
    case 'merchant':
      return (
        <Link to={`/merchants?query=${targetId}`} target="_blank">
          修改或隐藏商家
        </Link>
      );
    case 'attraction':
      return (
        <Link to={`/attractions?query=${encodeURIComponent(snapshot.title)}`} target="_blank">
          修改景点
        </Link>
      );
    case 'agency_listing':
      return (
        <ConfirmButton
          danger
          label="隐藏房源"
          question="隐藏这套房源？"
          consequence="可以在“房源同步”里恢复。"
          onConfirm={() => hideListing(targetId)}
        />
      );
    default:
      return null;
  }
}

function ReportActions({
  report: { id, poster, targetType, currentPost },
  onClose,
}: ReportProps): ReactElement {
  const [resolution, setResolution] = useState<'removed' | 'suspended'>();
  const closeDialog = () => setResolution(undefined);
  const submitDecision = (decision: Schemas['ReportDecision']) => resolveReport(id, decision).then(onClose);

  return (
    <Flex justify="end" gap={8} style={{ padding: 8 }}>
      <ConfirmButton
        type="default"
        size="middle"
        shape="round"
        label="关闭举报"
        question="关闭这条举报？"
        consequence="不会处罚发布者，也不会改动内容。"
        onConfirm={() => submitDecision({ resolution: 'dismissed' })}
      />
      {poster && !poster.isModerator && (
        <Button danger onClick={() => setResolution('suspended')}>
          封禁发布者
        </Button>
      )}
      {targetType === 'post' && (
        <Button danger type="primary" onClick={() => setResolution('removed')}>
          下架内容
        </Button>
      )}
      {resolution === 'removed' && (
        <RemovalDialog
          onSubmit={(reason) => submitDecision({ resolution, reason, revision: currentPost?.state.revision })}
          onClose={closeDialog}
        />
      )}
      {resolution === 'suspended' && poster && (
        <SuspensionDialog
          nickname={poster.nickname}
          onSubmit={(reason) => submitDecision({ resolution, reason })}
          onClose={closeDialog}
        />
      )}
    </Flex>
  );
}
