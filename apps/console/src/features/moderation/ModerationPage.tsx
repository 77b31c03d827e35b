import type { Schemas } from '@jianlin/api-schema';
import { Tabs, Typography } from 'antd';
import type { ReactElement } from 'react';

import { PageLayout } from '@/components/PageLayout';
import { QueryState } from '@/components/QueryState';
import { useFilter } from '@/components/use-filter';
import { POST_KIND_LABELS, toLabelOptions } from '@/constants/labels';

import { ModerationQueue } from './ModerationQueue';
import { useModerationQueueQuery, useModerationSummaryQuery } from './queries';

const SHORTCUTS = { A: '通过', R: '驳回', J: '下一条', K: '上一条' };

export function ModerationPage(): ReactElement {
  const [kind, setKind] = useFilter<Schemas['PostKind']>('kind');
  const queueQuery = useModerationQueueQuery(kind);
  const pendingCounts = useModerationSummaryQuery().data?.pendingCounts;

  const kindTabs = toLabelOptions(POST_KIND_LABELS).map(({ value, label }) => {
    const count = pendingCounts?.find((pending) => pending.kind === value)?.count;
    return { key: value, label: count ? `${label} ${count}` : label };
  });
  const shortcutHints = Object.entries(SHORTCUTS).map(([key, label]) => (
    <span key={key} className="caption">
      <Typography.Text keyboard>{key}</Typography.Text>
      {label}
    </span>
  ));

  return (
    <PageLayout
      title="内容审核"
      description="等待最久的排在最前，通过后才会在 App 中显示"
      actions={shortcutHints}
    >
      <Tabs
        activeKey={kind ?? 'all'}
        items={[{ key: 'all', label: '全部' }, ...kindTabs]}
        tabBarGutter={26}
        tabBarStyle={{ margin: 0 }}
        onChange={(key) => setKind(key === 'all' ? undefined : key)}
      />
      <QueryState query={queueQuery}>
        {(posts) => <ModerationQueue key={kind} posts={posts} query={queueQuery} />}
      </QueryState>
    </PageLayout>
  );
}
