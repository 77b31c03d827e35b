import type { Schemas } from '@jianlin/api-schema';
import { Flex, Typography } from 'antd';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { RowButton } from '@/components/Buttons';
import { PagedTable } from '@/components/DataTable';
import { StatusFilter } from '@/components/Filters';
import { PageLayout } from '@/components/PageLayout';
import { ToneTag } from '@/components/Tone';
import { useFilter } from '@/components/use-filter';
import { useWriteMutation } from '@/services/query-hooks';
import { formatDateTime } from '@/utils/time';

import { toggleFeedbackStatus, useFeedbackQuery } from './queries';

const CATEGORY_LABELS: Record<Schemas['FeedbackCategory'], string> = {
  suggestion: '功能建议',
  bug: '使用故障',
  correction: '信息纠错',
  account: '账号与申诉',
  other: '其他',
};

export function FeedbackPage(): ReactElement {
  const [status] = useFilter('status');
  const isHandled = status === 'handled';
  const feedbackQuery = useFeedbackQuery(isHandled);
  const statusMutation = useWriteMutation(toggleFeedbackStatus, isHandled ? '已重新打开' : '已标为处理完毕');

  return (
    <PageLayout title="意见反馈" description="用户在 App 里提交的建议和问题">
      <StatusFilter defaultLabel="待处理" labels={{ handled: '已处理' }} />
      <PagedTable
        query={feedbackQuery}
        empty={{
          title: isHandled ? '还没有处理过的反馈' : '没有待处理的反馈',
          hint: '新的反馈会出现在“待处理”里',
        }}
        columns={[
          {
            title: '类型',
            width: 110,
            render: (_, { category }) => <ToneTag tone="info">{CATEGORY_LABELS[category]}</ToneTag>,
          },
          { title: '内容', className: 'user-text', dataIndex: 'text' },
          {
            title: '反馈人',
            width: 220,
            render: (_, { userId, nickname, contact }) => (
              <Flex vertical>
                {userId ? <Link to={`/users?query=${userId}`}>{nickname}</Link> : '访客'}
                {contact && (
                  <Typography.Text type="secondary" copyable>
                    {contact}
                  </Typography.Text>
                )}
              </Flex>
            ),
          },
          { title: '时间', width: 190, render: (_, { createdAt }) => formatDateTime(createdAt) },
          {
            title: '操作',
            width: 120,
            render: (_, feedback) => (
              <RowButton disabled={statusMutation.isPending} onClick={() => statusMutation.mutate(feedback)}>
                {feedback.handled ? '重新打开' : '处理完毕'}
              </RowButton>
            ),
          },
        ]}
      />
    </PageLayout>
  );
}
