import { CheckOutlined } from '@ant-design/icons';
import type { Schemas } from '@jianlin/api-schema';
import { Button, Card, Flex } from 'antd';
import type { ReactElement } from 'react';

import { LoadMoreButton, TitleCell } from '@/components/DataTable';
import { EmptyState } from '@/components/EmptyState';
import { POST_KIND_LABELS } from '@/constants/labels';
import type { PagedQuery } from '@/services/query-hooks';
import { joinLabels } from '@/utils/text';
import { formatElapsedTime } from '@/utils/time';

import styles from './ModerationQueue.module.css';
import { PostDecisionPanel } from './PostDecisionPanel';
import { getRevisionKey, useOpenPost } from './use-open-post';
import { useQueueShortcut } from './use-queue-shortcut';

interface ModerationQueueProps {
  posts: Schemas['ModeratedPost'][];
  query: PagedQuery<Schemas['ModeratedPost']>;
}

function scrollToRow(row: HTMLElement | null): void {
  row?.scrollIntoView({ block: 'nearest' });
}

export function ModerationQueue({ posts, query }: ModerationQueueProps): ReactElement {
  const selection = useOpenPost(posts);
  useQueueShortcut('j', () => selection.openAdjacentPost(1));
  useQueueShortcut('k', () => selection.openAdjacentPost(-1));

  if (!selection.post) {
    const refreshButton = (
      <Button loading={query.isFetching} onClick={() => query.refetch()}>
        刷新
      </Button>
    );
    return (
      <Card>
        <EmptyState
          title="都审完了"
          hint="这里没有等待审核的内容"
          icon={<CheckOutlined />}
          action={refreshButton}
        />
      </Card>
    );
  }

  return (
    <div className={styles.queue}>
      <section className={styles.list} aria-label="待审核列表">
        {selection.pendingPosts.map((post) => {
          const { state, content, author } = post;
          const isOpen = state.id === selection.post?.state.id;
          return (
            <button
              key={state.id}
              ref={isOpen ? scrollToRow : undefined}
              type="button"
              className={styles.row}
              aria-current={isOpen}
              onClick={() => selection.openPost(post)}
            >
              <TitleCell title={content.title} detail={content.body} />
              <Flex justify="space-between" gap={8} className="caption">
                <span>{joinLabels(POST_KIND_LABELS[state.kind], author?.nickname)}</span>
                <span style={{ flex: 'none' }}>{formatElapsedTime(state.submittedAt)}前</span>
              </Flex>
            </button>
          );
        })}
        <LoadMoreButton query={query} />
      </section>
      <PostDecisionPanel
        key={getRevisionKey(selection.post)}
        post={selection.post}
        isReloaded={selection.isReloaded}
        onDecide={selection.applyDecision}
      />
    </div>
  );
}
