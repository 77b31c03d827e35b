import type { Schemas } from '@jianlin/api-schema';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  CoverAlbum,
  DetailScreen,
  InfoRow,
  type PosterContact,
  PosterContactBar,
  PosterContactBarSkeleton,
  PosterContactCard,
  PostStatusNotice,
  PriceText,
  QueryFallback,
  type QuerySnapshot,
  SummaryQueryState,
  useDeletePost,
  usePostMenu,
} from '@/components';
import {
  ActionBar,
  ArtCover,
  Button,
  Card,
  closeScreen,
  type IconName,
  ListCard,
  Notice,
  SectionCard,
  Skeleton,
  Tag,
  Text,
} from '@/design-system';
import { useAccount } from '@/services/account';
import { useCatalog } from '@/services/catalog';
import { useNowMs } from '@/store/clock.store';
import { useRecordVisit } from '@/store/history.store';
import { joinLabels } from '@/utils/text';
import { formatDate, formatRelativeTime } from '@/utils/time';

import { CATEGORIES } from './categories';
import { useCachedClassifiedSummary, useClassifiedQuery } from './queries';

type Classified = Schemas['Classified'];
/** The list row until the detail has loaded. */
type ClassifiedOrSummary = Classified | Schemas['ClassifiedSummary'];

export function ClassifiedDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useClassifiedQuery(id);
  const cachedSummary = useCachedClassifiedSummary(id);
  return (
    <SummaryQueryState query={query} summary={query.data ?? cachedSummary}>
      {(summary) => <ClassifiedDetail summary={summary} query={query} />}
    </SummaryQueryState>
  );
}

interface ClassifiedDetailProps {
  summary: ClassifiedOrSummary;
  query: QuerySnapshot<Classified>;
}

function ClassifiedDetail({ summary, query }: ClassifiedDetailProps): ReactElement {
  const { id, category, title } = summary;
  const classified = query.data;
  const hasLoadFailed = !classified && query.error !== null;
  const images = listImages(summary);
  const showPostMenu = usePostMenu();
  const ownState = useAccount()?.id === classified?.author.id ? classified?.state : undefined;

  function renderFooter(): ReactNode {
    if (!classified) return !hasLoadFailed && <PosterContactBarSkeleton />;
    return ownState ? (
      <AuthorActionBar state={ownState} />
    ) : (
      <PosterContactBar contact={getContact(classified)} />
    );
  }

  return (
    <DetailScreen
      query={query}
      title={title}
      hasArtCover={images.length === 0}
      cover={
        <CoverAlbum
          images={images}
          isPartial={!classified}
          fallback={<ArtCover source={CATEGORIES[category].art} variantKey={id} />}
        />
      }
      headerActions={
        classified && [
          {
            icon: 'ellipsis-horizontal',
            label: '更多',
            onPress: () =>
              showPostMenu({ id, title, author: classified.author, ownState, onHidden: closeScreen }),
          },
        ]
      }
      footer={renderFooter()}
    >
      <SummaryCard summary={summary} />
      <PostStatusNotice state={classified?.state} />
      {!hasLoadFailed && <SafetyNotice category={category} />}
      {category === 'job' && (
        <ListCard>
          <JobFactRow icon="business-outline" label="招聘单位" value={summary.employer} />
          {!hasLoadFailed && (
            <JobFactRow icon="location-outline" label="工作地点" value={classified?.workplace} />
          )}
        </ListCard>
      )}
      {classified ? <ClassifiedSections classified={classified} /> : <QueryFallback query={query} />}
    </DetailScreen>
  );
}

function ClassifiedSections({ classified }: { classified: Classified }): ReactElement {
  const { id, author, category, title, body, priceText, images } = classified;
  useRecordVisit({
    type: 'classified',
    id,
    title,
    subtitle: priceText,
    image: images[0],
    authorId: author.id,
  });

  return (
    <>
      <SectionCard title={CATEGORIES[category].bodyLabel}>
        <Text selectable color="foreground-secondary">
          {body}
        </Text>
      </SectionCard>
      <PosterContactCard contact={getContact(classified)} />
    </>
  );
}

function listImages(summary: ClassifiedOrSummary): Schemas['Image'][] {
  if ('images' in summary) return summary.images;
  return summary.cover ? [summary.cover] : [];
}

function getContact({ author, phone, telegram }: Classified): PosterContact {
  return { name: author.nickname, phone, telegram, isMasked: false };
}

function SummaryCard({ summary }: { summary: ClassifiedOrSummary }): ReactElement {
  const { category, city, title, priceText } = summary;
  const cityName = useCatalog().findCity(city)?.name;
  const nowMs = useNowMs();
  const { approvedAt, expiresAt }: Partial<Schemas['PostState']> =
    'state' in summary ? summary.state : summary;

  return (
    <Card className="gap-1.5">
      <View className="flex-row items-center gap-3">
        <PriceText price={priceText} variant="display" className="flex-1" />
        <Tag label={CATEGORIES[category].label} tone={CATEGORIES[category].tone} />
      </View>
      <Text role="heading" variant="heading" selectable>
        {title}
      </Text>
      <Text variant="caption" color="foreground-muted">
        {joinLabels(
          cityName,
          approvedAt && `${formatRelativeTime(approvedAt, nowMs)}发布`,
          expiresAt && `${formatDate(expiresAt, nowMs)}到期`,
        )}
      </Text>
    </Card>
  );
}

function SafetyNotice({ category }: Pick<Classified, 'category'>): ReactElement {
  return category === 'job' ? (
    <Notice tone="danger" icon="warning" title="警惕虚假招聘">
      先核实单位和地址，白天结伴去面试，并告诉亲友去向。凡是收费、扣押护照、限制外出，或许诺高薪、包机票却说不清工作内容的，请立即拒绝并举报。
    </Notice>
  ) : (
    <Notice tone="warning" icon="shield-checkmark">
      约在公共场所验货，不要提前转账。
    </Notice>
  );
}

/** Every job has both facts, so `value` is absent only until the detail has loaded. */
function JobFactRow({ icon, label, value }: { icon: IconName; label: string; value?: string }): ReactElement {
  return (
    <InfoRow
      icon={icon}
      trailing={
        <Text variant="caption" color="foreground-muted">
          {label}
        </Text>
      }
    >
      {value ? <Text selectable>{value}</Text> : <Skeleton className="h-3.5 w-3/5" />}
    </InfoRow>
  );
}

function AuthorActionBar({ state }: { state: Schemas['PostState'] }): ReactElement {
  const deletePost = useDeletePost();
  return (
    <ActionBar>
      <Button
        variant="neutral"
        label="删除"
        className="px-8"
        onPress={() => deletePost(state, closeScreen)}
      />
      <Button
        label={state.status === 'expired' ? '重新发布' : '编辑'}
        className="flex-1"
        onPress={() => router.navigate(`/classifieds/edit?id=${state.id}`)}
      />
    </ActionBar>
  );
}
