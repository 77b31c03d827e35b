import { CheckOutlined } from '@ant-design/icons';
import type { Schemas } from '@jianlin/api-schema';
import { Card, Flex, Table, Timeline } from 'antd';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { TitleCell } from '@/components/DataTable';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { POST_KIND_LABELS } from '@/constants/labels';
import { getActionLabel, getActorName } from '@/features/audit/labels';
import { useAuditEntriesQuery } from '@/features/audit/queries';
import { useSyncRunsQuery } from '@/features/housing/queries';
import { SyncOutcomeTag } from '@/features/housing/SyncOutcomeTag';
import { formatDateTime, formatElapsedTime } from '@/utils/time';

const RECENT_ACTION_COUNT = 5;

export function PendingPostsCard({
  pendingCounts,
}: {
  pendingCounts: Schemas['PendingCount'][];
}): ReactElement {
  return (
    <Card
      title="审核队列"
      extra={<Link to="/moderation">开始审核</Link>}
      styles={{ root: { height: '100%' }, body: { padding: '0 8px 16px' } }}
    >
      {pendingCounts.length === 0 ? (
        <EmptyState title="都审完了" hint="有新内容提交时会出现在这里" icon={<CheckOutlined />} />
      ) : (
        <Table
          rowKey="kind"
          pagination={false}
          dataSource={pendingCounts.toSorted(
            (first, second) => Date.parse(first.oldestSubmittedAt) - Date.parse(second.oldestSubmittedAt),
          )}
          columns={[
            {
              title: '类型',
              render: (_, { kind }) => <Link to={`/moderation?kind=${kind}`}>{POST_KIND_LABELS[kind]}</Link>,
            },
            {
              title: '最久已等待',
              render: (_, { oldestSubmittedAt }) => formatElapsedTime(oldestSubmittedAt),
            },
            { title: '数量', align: 'end', render: (_, { count }) => <strong>{count}</strong> },
          ]}
        />
      )}
    </Card>
  );
}

export function LastSyncCard(): ReactElement {
  return (
    <QueryState query={useSyncRunsQuery()}>
      {({ items: [lastRun] }) => (
        <Card title="最近一次房源同步" extra={<Link to="/housing-sync">查看详情</Link>}>
          {lastRun ? (
            <Flex justify="space-between" align="center" gap={8} wrap>
              <TitleCell
                title={formatDateTime(lastRun.finishedAt)}
                detail={`新增 ${lastRun.createdCount} · 更新 ${lastRun.updatedCount} · 下架 ${lastRun.withdrawnCount}`}
              />
              <SyncOutcomeTag run={lastRun} />
            </Flex>
          ) : (
            <p className="caption">还没有同步过合作方的房源</p>
          )}
        </Card>
      )}
    </QueryState>
  );
}

export function RecentActionsCard(): ReactElement {
  return (
    <QueryState query={useAuditEntriesQuery({})}>
      {(entries) => (
        <Card title="最近操作" extra={<Link to="/audit">全部日志</Link>}>
          {entries.length === 0 ? (
            <p className="caption">还没有操作记录</p>
          ) : (
            <Timeline
              items={entries.slice(0, RECENT_ACTION_COUNT).map((entry) => ({
                key: entry.id,
                content: (
                  <>
                    {getActorName(entry)} {getActionLabel(entry)}
                    <p className="caption user-text">
                      {formatElapsedTime(entry.createdAt)}前 {entry.summary}
                    </p>
                  </>
                ),
              }))}
            />
          )}
        </Card>
      )}
    </QueryState>
  );
}
