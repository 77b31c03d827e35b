import type { Schemas } from '@jianlin/api-schema';
import { Alert, Card, Flex, Statistic, Table } from 'antd';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { formatIssuePosition, getIssueMessage } from './issue-messages';
import type { ImportResult } from './queries';

export function ImportSummary({ file, report }: ImportResult): ReactElement {
  if (report.errorCount > 0) {
    return (
      <Alert type="error" showIcon title={`“${file.name}”有 ${report.errorCount} 处错误，没有写入任何数据`} />
    );
  }
  return (
    <>
      {report.isWritten ? (
        <Alert
          type="success"
          showIcon
          title={`“${file.name}”已导入`}
          action={<Link to="/merchants">查看商家</Link>}
        />
      ) : (
        <Alert type="info" showIcon title={`“${file.name}”检查通过，还没有写入。确认后的结果如下`} />
      )}
      <Flex className="inset-panel" justify="space-around" gap={24} wrap>
        <Statistic title="总行数" value={report.rowCount} />
        <Statistic title="新增" value={report.createdCount} />
        <Statistic title="更新" value={report.updatedCount} />
        <Statistic title="没有变化" value={report.unchangedCount} />
        <Statistic title="有店主，跳过" value={report.skippedCount} />
      </Flex>
    </>
  );
}

interface IssueTableProps {
  title: string;
  hint: string;
  issues: Schemas['ImportIssue'][];
  totalCount: number;
}

export function IssueTable({ title, hint, issues, totalCount }: IssueTableProps): ReactElement | null {
  if (totalCount === 0) return null;
  const truncationNote = totalCount > issues.length ? `，仅列出前 ${issues.length} 处` : '';
  return (
    <Card
      title={`${title} ${totalCount} 处${truncationNote}`}
      extra={<span className="caption">{hint}</span>}
      styles={{ body: { padding: '0 8px 16px' } }}
    >
      <Table
        dataSource={issues.map((issue, key) => ({ ...issue, key }))}
        pagination={{ hideOnSinglePage: true, showSizeChanger: false, pageSize: 20 }}
        columns={[
          { title: '位置', width: 180, render: (_, issue) => formatIssuePosition(issue) },
          { title: '列', width: 110, dataIndex: 'column' },
          { title: '填写的内容', width: '24%', className: 'user-text', dataIndex: 'value' },
          { title: '问题', render: (_, issue) => getIssueMessage(issue) },
        ]}
      />
    </Card>
  );
}
