import { AlertOutlined, AuditOutlined, FlagOutlined, MessageOutlined } from '@ant-design/icons';
import type { Schemas } from '@jianlin/api-schema';
import { Card, Col, Flex, Row, Statistic } from 'antd';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

import { PageLayout } from '@/components/PageLayout';
import { QueryState } from '@/components/QueryState';
import { type Tone, ToneAvatar } from '@/components/Tone';
import { useFeedbackQuery } from '@/features/feedback/queries';
import { countPendingPosts, useModerationSummaryQuery } from '@/features/moderation/queries';

import { LastSyncCard, PendingPostsCard, RecentActionsCard } from './DashboardCards';

export function DashboardPage(): ReactElement {
  const summaryQuery = useModerationSummaryQuery();
  return (
    <PageLayout title="工作台" description="现在需要处理的事">
      <QueryState query={summaryQuery}>{(summary) => <Dashboard summary={summary} />}</QueryState>
    </PageLayout>
  );
}

function Dashboard({ summary }: { summary: Schemas['ModerationSummary'] }): ReactElement {
  const { data: feedback, hasNextPage: hasMoreFeedback } = useFeedbackQuery(false);
  const feedbackCount = feedback ? `${feedback.length}${hasMoreFeedback ? '+' : ''}` : '–';
  return (
    <Row gutter={[16, 16]}>
      <CountCard
        path="/moderation"
        label="待审核内容"
        count={countPendingPosts(summary)}
        tone="primary"
        icon={<AuditOutlined />}
      />
      <CountCard
        path="/reports"
        label="紧急举报"
        count={summary.urgentReportCount}
        tone="danger"
        icon={<AlertOutlined />}
      />
      <CountCard
        path="/reports"
        label="待处理举报"
        count={summary.openReportCount}
        tone="warning"
        icon={<FlagOutlined />}
      />
      <CountCard
        path="/feedback"
        label="待处理反馈"
        count={feedbackCount}
        tone="info"
        icon={<MessageOutlined />}
      />
      <Col xs={24} xl={12}>
        <PendingPostsCard pendingCounts={summary.pendingCounts} />
      </Col>
      <Col xs={24} xl={12}>
        <Flex vertical gap={16}>
          <LastSyncCard />
          <RecentActionsCard />
        </Flex>
      </Col>
    </Row>
  );
}

interface CountCardProps {
  path: string;
  label: string;
  count: number | string;
  tone: Tone;
  icon: ReactNode;
}

function CountCard({ path, label, count, tone, icon }: CountCardProps): ReactElement {
  return (
    <Col xs={24} sm={12} xl={6}>
      <Link to={path}>
        <Card hoverable>
          <Flex align="center" gap={16}>
            <ToneAvatar tone={tone} size={56} icon={icon} />
            <Statistic
              title={label}
              value={count}
              styles={{ content: { fontSize: 30, fontWeight: 600, lineHeight: 1.1 } }}
            />
          </Flex>
        </Card>
      </Link>
    </Col>
  );
}
