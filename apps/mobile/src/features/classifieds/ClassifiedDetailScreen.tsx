import type { Schemas } from '@jianlin/api-schema';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  CoverAlbum,
  DetailQueryState,
  DetailScreen,
  InfoRow,
  PosterContactBar,
  PosterContactCard,
  PostStatusNotice,
  PriceText,
  type QuerySnapshot,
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
import { useClassifiedQuery } from './queries';

type Classified = Schemas['Classified'];

export function ClassifiedDetailScreen(): ReactElement {
  const query = useClassifiedQuery(useLocalSearchParams<{ id: string }>().id);
  return (
    <DetailQueryState query={query}>
      {(classified) => <ClassifiedDetail classified={classified} query={query} />}
    </DetailQueryState>
  );
}

interface ClassifiedDetailProps {
  classified: Classified;
  query: QuerySnapshot<Classified>;
}

function ClassifiedDetail({ classified, query }: ClassifiedDetailProps): ReactElement {
  const { id, state, author, category, title, priceText, images, phone, telegram } = classified;
  const showPostMenu = usePostMenu();
  const ownState = useAccount()?.id === author.id ? state : undefined;
  const contact = { name: author.nickname, phone, telegram, isMasked: false };
  useRecordVisit({
    type: 'classified',
    id,
    title,
    subtitle: priceText,
    image: images[0],
    authorId: author.id,
  });

  return (
    <DetailScreen
      query={query}
      title={title}
      hasArtCover={images.length === 0}
      cover={
        <CoverAlbum
          images={images}
          fallback={<ArtCover source={CATEGORIES[category].art} variantKey={id} />}
        />
      }
      headerActions={[
        {
          icon: 'ellipsis-horizontal',
          label: '更多',
          onPress: () => showPostMenu({ id, title, author, ownState, onHidden: closeScreen }),
        },
      ]}
      footer={ownState ? <AuthorActionBar state={ownState} /> : <PosterContactBar contact={contact} />}
    >
      <SummaryCard classified={classified} />
      <PostStatusNotice state={state} />
      {category === 'job' ? (
        <JobFacts classified={classified} />
      ) : (
        <Notice tone="warning" icon="shield-checkmark">
          约在公共场所验货，不要提前转账。
        </Notice>
      )}
      <SectionCard title={CATEGORIES[category].bodyLabel}>
        <Text selectable color="foreground-secondary">
          {classified.body}
        </Text>
      </SectionCard>
      <PosterContactCard contact={contact} />
    </DetailScreen>
  );
}

function SummaryCard({
  classified: { state, category, city, title, priceText },
}: {
  classified: Classified;
}): ReactElement {
  const cityName = useCatalog().findCity(city)?.name;
  const nowMs = useNowMs();
  const { approvedAt, expiresAt } = state;
  const validityLabels =
    approvedAt && expiresAt
      ? [`${formatRelativeTime(approvedAt, nowMs)}发布`, `${formatDate(expiresAt, nowMs)}到期`]
      : [];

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
        {joinLabels(cityName, ...validityLabels)}
      </Text>
    </Card>
  );
}

function JobFacts({ classified }: { classified: Classified }): ReactElement {
  return (
    <>
      <Notice tone="danger" icon="warning" title="警惕虚假招聘">
        先核实单位和地址，白天结伴去面试，并告诉亲友去向。凡是收费、扣押护照、限制外出，或许诺高薪、包机票却说不清工作内容的，请立即拒绝并举报。
      </Notice>
      <ListCard>
        <JobFactRow icon="business-outline" label="招聘单位" value={classified.employer} />
        <JobFactRow icon="location-outline" label="工作地点" value={classified.workplace} />
      </ListCard>
    </>
  );
}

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
      <Text selectable>{value}</Text>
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
