import type { Schemas } from '@jianlin/api-schema';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  OfflineBanner,
  QueryFallback,
  type QuerySnapshot,
  ScrollContent,
  SummaryQueryState,
  TextCardSkeletons,
  usePostMenu,
} from '@/components';
import { closeScreen, IconButton, Screen, Skeleton } from '@/design-system';
import { useAccount } from '@/services/account';
import { useRecordVisit } from '@/store/history.store';

import { GUIDE_SECTIONS } from '../guide-sections';
import { useCachedGuideSummary, useCommentListPrefetch, useGuideQuery } from '../queries';
import { CommentThread } from './CommentThread';
import { GuideActionBar, GuideActionBarSkeleton } from './GuideActionBar';
import { GuideArticle } from './GuideArticle';
import { GuideHeader } from './GuideHeader';

type Guide = Schemas['Guide'];

export function GuideDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGuideQuery(id);
  const cachedSummary = useCachedGuideSummary(id);
  useCommentListPrefetch(id);
  return (
    <SummaryQueryState query={query} summary={query.data ?? cachedSummary} skeleton={<ArticleSkeleton />}>
      {(guide) =>
        'state' in guide ? (
          <GuideDetail guide={guide} query={query} />
        ) : (
          <PartialGuideDetail summary={guide} query={query} />
        )
      }
    </SummaryQueryState>
  );
}

interface PartialGuideDetailProps {
  summary: Schemas['GuideSummary'];
  query: QuerySnapshot<Guide>;
}

function PartialGuideDetail({ summary, query }: PartialGuideDetailProps): ReactElement {
  return (
    <Screen title="" footer={!query.error && <GuideActionBarSkeleton />}>
      <ScrollContent>
        <GuideHeader guide={summary} />
        <QueryFallback query={query} skeleton={<BodySkeleton />} />
      </ScrollContent>
    </Screen>
  );
}

function GuideDetail({ guide, query }: { guide: Guide; query: QuerySnapshot<Guide> }): ReactElement {
  const showPostMenu = usePostMenu();
  const account = useAccount();
  const { id, title, author, state } = guide;
  const ownState = author && author.id === account?.id ? state : undefined;
  const isPublished = state.status === 'published';
  useRecordVisit({
    type: 'guide',
    id,
    title,
    subtitle: GUIDE_SECTIONS[guide.section].label,
    image: guide.images[0],
    authorId: author?.id,
  });

  const article = (
    <>
      <OfflineBanner updatedAtMs={query.dataUpdatedAt} />
      <GuideArticle guide={guide} />
    </>
  );
  return (
    <Screen
      title=""
      headerRight={
        <IconButton
          icon="ellipsis-horizontal"
          label="更多"
          onPress={() => showPostMenu({ id, title, author, ownState, onHidden: closeScreen })}
        />
      }
      footer={isPublished && <GuideActionBar guide={guide} />}
    >
      {isPublished ? (
        <CommentThread guide={guide} onRefresh={query.refetch}>
          {article}
        </CommentThread>
      ) : (
        <ScrollContent onRefresh={query.refetch}>{article}</ScrollContent>
      )}
    </Screen>
  );
}

function ArticleSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-7 w-4/5" />
      <Skeleton className="h-9 w-2/5" />
      <BodySkeleton />
    </>
  );
}

function BodySkeleton(): ReactElement {
  return (
    <>
      <View className="gap-3 py-1.5">
        <Skeleton className="h-4 w-full" />
        <Skeleton className="h-4 w-full" />
        <Skeleton className="h-4 w-3/4" />
      </View>
      <TextCardSkeletons />
    </>
  );
}
