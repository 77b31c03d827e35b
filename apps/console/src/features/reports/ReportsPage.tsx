import { type ReactElement, useState } from 'react';

import { RowButton } from '@/components/Buttons';
import { PagedTable, TitleCell } from '@/components/DataTable';
import { StatusFilter } from '@/components/Filters';
import { PageLayout } from '@/components/PageLayout';
import { ToneTag } from '@/components/Tone';
import { useFilter } from '@/components/use-filter';
import { joinLabels } from '@/utils/text';
import { formatElapsedTime } from '@/utils/time';

import { getTargetLabel, REASON_LABELS, RESOLUTION_LABELS } from './labels';
import { useReportsQuery } from './queries';
import { ReportDrawer } from './ReportDrawer';

export function ReportsPage(): ReactElement {
  const [status] = useFilter('status');
  const isResolved = status === 'resolved';
  const reportsQuery = useReportsQuery(isResolved);
  const [openReportId, setOpenReportId] = useState<string>();
  const openReport = reportsQuery.data?.find(({ id }) => id === openReportId);

  return (
    <PageLayout title="举报处理" description="涉及未成年人和暴力威胁的举报排在最前">
      <StatusFilter defaultLabel="待处理" labels={{ resolved: '已处理' }} />
      <PagedTable
        query={reportsQuery}
        empty={{
          title: isResolved ? '还没有处理过的举报' : '没有待处理的举报',
          hint: '新的举报会出现在“待处理”里',
        }}
        columns={[
          {
            title: '原因',
            width: 170,
            render: (_, { reason, isUrgent }) => (
              <ToneTag tone={isUrgent ? 'danger' : 'warning'}>
                {isUrgent && '紧急 · '}
                {REASON_LABELS[reason]}
              </ToneTag>
            ),
          },
          {
            title: '被举报的内容',
            render: (_, report) => (
              <TitleCell
                title={report.snapshot.title}
                detail={joinLabels(getTargetLabel(report), report.poster?.nickname)}
              />
            ),
          },
          { title: '举报说明', ellipsis: true, dataIndex: 'note' },
          {
            title: '状态',
            width: 150,
            render: (_, { resolution, createdAt }) =>
              resolution ? RESOLUTION_LABELS[resolution] : `已等待 ${formatElapsedTime(createdAt)}`,
          },
          {
            title: '操作',
            width: 90,
            render: (_, { id }) => (
              <RowButton onClick={() => setOpenReportId(id)}>{isResolved ? '查看' : '处理'}</RowButton>
            ),
          },
        ]}
      />
      {openReport && <ReportDrawer report={openReport} onClose={() => setOpenReportId(undefined)} />}
    </PageLayout>
  );
}
