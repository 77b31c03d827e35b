import { SyncOutlined } from '@ant-design/icons';
import type { Schemas } from '@jianlin/api-schema';
import { Alert, Button, Table } from 'antd';
import type { ReactElement } from 'react';

import { ConfirmButton } from '@/components/Buttons';
import { DataTable, PagedTable } from '@/components/DataTable';
import { StatusFilter } from '@/components/Filters';
import { PageLayout } from '@/components/PageLayout';
import { QueryState } from '@/components/QueryState';
import { useFilter } from '@/components/use-filter';
import { useWriteMutation } from '@/services/query-hooks';
import { formatDateTime } from '@/utils/time';

import { restoreListing, runSync, useHiddenListingsQuery, useSyncRunsQuery } from './queries';
import { SyncOutcomeTag } from './SyncOutcomeTag';

export function HousingSyncPage(): ReactElement {
  const [status] = useFilter('status');
  const runsQuery = useSyncRunsQuery();
  const syncMutation = useWriteMutation(runSync);

  const syncButton = (
    <Button
      type="primary"
      icon={<SyncOutlined aria-hidden />}
      disabled={!runsQuery.data?.isConfigured}
      loading={syncMutation.isPending}
      onClick={() => syncMutation.mutate()}
    >
      立即同步
    </Button>
  );
  return (
    <PageLayout
      title="房源同步"
      description="中介房源定时从合作方同步；同步失败时，已有房源保持不变"
      actions={syncButton}
    >
      <StatusFilter defaultLabel="同步记录" labels={{ hidden: '已隐藏的房源' }} />
      {status === 'hidden' ? (
        <HiddenListings />
      ) : (
        <QueryState query={runsQuery}>{(runs) => <SyncRuns {...runs} />}</QueryState>
      )}
    </PageLayout>
  );
}

function SyncRuns({ items, isConfigured }: Schemas['ListingSyncRuns']): ReactElement {
  const lastRunId = items[0]?.id ?? '';
  return (
    <DataTable
      key={lastRunId}
      items={items}
      empty={{
        title: '还没有同步记录',
        hint: isConfigured ? '点击“立即同步”获取房源' : '请技术同事先接入合作方的数据',
      }}
      expandable={{
        defaultExpandedRowKeys: [lastRunId],
        rowExpandable: (run) => run.skippedCount > 0 || run.failure !== undefined,
        expandedRowRender: (run) => <SyncProblems run={run} />,
      }}
      columns={[
        { title: '完成时间', width: 210, render: (_, run) => formatDateTime(run.finishedAt) },
        { title: '结果', width: 220, render: (_, run) => <SyncOutcomeTag run={run} /> },
        { title: '新增', dataIndex: 'createdCount' },
        { title: '更新', dataIndex: 'updatedCount' },
        { title: '未变', dataIndex: 'unchangedCount' },
        { title: '下架', dataIndex: 'withdrawnCount' },
      ]}
    />
  );
}

function SyncProblems({ run }: { run: Schemas['ListingSyncRun'] }): ReactElement {
  return (
    <>
      {run.failure && (
        <Alert type="error" title="请把这段说明转给技术同事" description={run.failure.message} />
      )}
      {run.skippedRows.length > 0 && (
        <Table
          rowKey="rowNumber"
          size="small"
          dataSource={run.skippedRows}
          pagination={{ hideOnSinglePage: true, showSizeChanger: false }}
          columns={[
            { title: '跳过的行', width: 100, dataIndex: 'rowNumber' },
            { title: '合作方编号', width: 160, dataIndex: 'externalId' },
            { title: '字段', width: 140, dataIndex: 'field' },
            { title: '原因（可原样转给合作方）', className: 'user-text', dataIndex: 'message' },
          ]}
        />
      )}
    </>
  );
}

function HiddenListings(): ReactElement {
  return (
    <PagedTable
      query={useHiddenListingsQuery()}
      empty={{ title: '没有被隐藏的房源', hint: '处理举报时可以隐藏有问题的中介房源' }}
      columns={[
        { title: '房源', dataIndex: 'title' },
        { title: '隐藏时间', width: 210, render: (_, { hiddenAt }) => formatDateTime(hiddenAt) },
        {
          title: '操作',
          width: 100,
          render: (_, { id }) => (
            <ConfirmButton
              label="恢复"
              question="恢复这套房源？"
              consequence="它会重新出现在 App 中。"
              onConfirm={() => restoreListing(id)}
            />
          ),
        },
      ]}
    />
  );
}
