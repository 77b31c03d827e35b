import { type ReactElement, useState } from 'react';
import { Link } from 'react-router';

import { RowButton } from '@/components/Buttons';
import { PagedTable } from '@/components/DataTable';
import { PageLayout } from '@/components/PageLayout';
import { ToneTag } from '@/components/Tone';
import { useFilter } from '@/components/use-filter';
import { PostDrawer } from '@/features/moderation/PostDrawer';
import { formatDateTime } from '@/utils/time';

import { getActionLabel, getActorName } from './labels';
import { useAuditEntriesQuery } from './queries';

export function AuditPage(): ReactElement {
  const [actorId] = useFilter('actorId');
  const [targetId] = useFilter('targetId');
  const entriesQuery = useAuditEntriesQuery({ actorId, targetId });
  const [viewedPostId, setViewedPostId] = useState<string>();

  return (
    <PageLayout
      title="操作日志"
      description="工作人员的每一次改动，点击操作人可以只看此人的记录"
      actions={(actorId ?? targetId) && <Link to="/audit">清除筛选</Link>}
    >
      <PagedTable
        query={entriesQuery}
        empty={{ title: '还没有操作记录', hint: '审核、编辑和导入都会记在这里' }}
        columns={[
          { title: '时间', width: 200, render: (_, entry) => formatDateTime(entry.createdAt) },
          {
            title: '操作人',
            width: 180,
            render: (_, entry) =>
              entry.actor ? (
                <Link to={`?actorId=${entry.actor.id}`}>{entry.actor.nickname}</Link>
              ) : (
                getActorName(entry)
              ),
          },
          { title: '操作', width: 150, render: (_, entry) => <ToneTag>{getActionLabel(entry)}</ToneTag> },
          {
            title: '说明',
            className: 'user-text',
            render: (_, entry) => (
              <>
                {entry.summary}
                {entry.action.startsWith('post.') && (
                  <RowButton style={{ padding: 0 }} onClick={() => setViewedPostId(entry.targetId)}>
                    查看内容
                  </RowButton>
                )}
              </>
            ),
          },
          {
            title: '对象',
            width: 110,
            render: (_, entry) =>
              entry.targetId && <Link to={`?targetId=${encodeURIComponent(entry.targetId)}`}>相关记录</Link>,
          },
        ]}
      />
      {viewedPostId && <PostDrawer postId={viewedPostId} onClose={() => setViewedPostId(undefined)} />}
    </PageLayout>
  );
}
