import type { Schemas } from '@jianlin/api-schema';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import {
  buildNavigationUrls,
  CoverAlbum,
  DetailScreen,
  openReport,
  QueryFallback,
  type QuerySnapshot,
  SummaryQueryState,
  useStartNavigation,
  useSystemActions,
} from '@/components';
import { ActionBar, Button, LabeledIconButton } from '@/design-system';
import { ReviewSection, useRefreshReviews, WriteReviewButton } from '@/features/reviews';
import { useCatalog } from '@/services/catalog';
import { useRecordVisit } from '@/store/history.store';
import { joinLabels } from '@/utils/text';

import { DrawnCover } from '../AttractionCover';
import { useAttractionQuery, useCachedAttractionSummary } from '../queries';
import { AttractionFactsCard } from './AttractionFactsCard';
import { AttractionArticle, AttractionCredits, AttractionSummaryCard } from './AttractionSections';
import { NearbyAttractions } from './NearbyAttractions';

type Attraction = Schemas['Attraction'];

export function AttractionDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAttractionQuery(id);
  const cachedSummary = useCachedAttractionSummary(id);
  return (
    <SummaryQueryState query={query} summary={query.data ?? cachedSummary}>
      {(summary) => <AttractionDetail summary={summary} query={query} />}
    </SummaryQueryState>
  );
}

interface AttractionDetailProps {
  summary: Schemas['AttractionSummary'];
  query: QuerySnapshot<Attraction>;
}

function AttractionDetail({ summary, query }: AttractionDetailProps): ReactElement {
  const { id, name, tags, cover } = summary;
  const attraction = query.data;
  const images = attraction?.photos.map((photo) => photo.image) ?? (cover ? [cover] : []);
  const city = useCatalog().findCity(summary.city);
  const refreshReviews = useRefreshReviews(id);
  const { shareText } = useSystemActions();
  useRecordVisit({
    type: 'attraction',
    id,
    title: name,
    subtitle: joinLabels(city?.name, ...tags),
    image: cover,
  });

  return (
    <DetailScreen
      query={query}
      title={name}
      cover={
        <CoverAlbum images={images} isPartial={!attraction} fallback={<DrawnCover attraction={summary} />} />
      }
      headerActions={
        attraction && [
          { icon: 'share-outline', label: '分享', onPress: () => shareText(buildShareText(attraction)) },
        ]
      }
      footer={<AttractionActionBar summary={summary} englishName={attraction?.details.englishName} />}
      onRefresh={refreshReviews}
    >
      <AttractionSummaryCard attraction={summary} details={attraction?.details} />
      {attraction ? (
        <>
          <AttractionFactsCard attraction={attraction} />
          <AttractionArticle attraction={attraction} />
          <ReviewSection targetType="attraction" targetId={id} />
          <NearbyAttractions attraction={attraction} />
          <AttractionCredits attraction={attraction} />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </DetailScreen>
  );
}

interface AttractionActionBarProps {
  summary: Schemas['AttractionSummary'];
  englishName: string | undefined;
}

function AttractionActionBar({ summary, englishName }: AttractionActionBarProps): ReactElement {
  const { id, name, location } = summary;
  const { copyText } = useSystemActions();
  const startNavigation = useStartNavigation();
  return (
    <ActionBar>
      <WriteReviewButton targetType="attraction" targetId={id} />
      <LabeledIconButton
        icon="flag-outline"
        label="纠错"
        onPress={() => openReport({ targetType: 'attraction', targetId: id, title: name })}
      />
      {location ? (
        <Button
          icon="navigate"
          label="导航"
          onPress={() => startNavigation({ name, location })}
          className="ml-1 flex-1"
        />
      ) : (
        <Button
          variant="secondary"
          icon="copy-outline"
          label="复制名称"
          onPress={() => copyText(englishName ?? name, '已复制，可以到地图或叫车软件里搜索')}
          className="ml-1 flex-1"
        />
      )}
    </ActionBar>
  );
}

function buildShareText({ name, location, details }: Attraction): string {
  const lines = [
    joinLabels(name, details.englishName),
    details.hours && `开放时间：${details.hours}`,
    details.ticket && `门票：${details.ticket}`,
    location && `地图：${buildNavigationUrls('google', { name, location }).webUrl}`,
    '来自柬邻旅游攻略',
  ];
  return lines.filter(Boolean).join('\n');
}
