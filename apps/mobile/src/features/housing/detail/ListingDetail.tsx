import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement, ReactNode } from 'react';

import {
  CoverAlbum,
  DetailScreen,
  PosterContactBarSkeleton,
  PostStatusNotice,
  QueryFallback,
  type QuerySnapshot,
  SummaryQueryState,
  useSystemActions,
} from '@/components';
import { Notice, SectionCard, Text } from '@/design-system';
import { useCatalog } from '@/services/catalog';
import { useRelativeTime } from '@/store/clock.store';
import { useRecordVisit } from '@/store/history.store';
import type { DisplayImage } from '@/utils/image';
import { joinLabels } from '@/utils/text';

import { ListingArtCover } from '../list/ListingCard';
import { formatPrice, formatSize, getDealLabel, type ListingSummary } from '../listing';
import { useCachedListingSummary } from '../queries';
import { ListingSummaryCard } from './ListingSummaryCard';
import { RentReferenceCard } from './RentReferenceCard';

type AnyListing = Schemas['AgencyListing'] | Schemas['UserListing'];

interface ListingDetailProps<Listing> {
  id: string;
  query: QuerySnapshot<Listing>;
  renderFooter: (listing: Listing) => ReactNode;
  onOpenMenu: (listing: Listing) => void;
  /** Renders the cards that follow the description. */
  children: (listing: Listing) => ReactNode;
}

/** What the details of every source share. The cover and the summary show before `query` has loaded. */
export function ListingDetail<Listing extends AnyListing>({
  id,
  query,
  renderFooter,
  onOpenMenu,
  children,
}: ListingDetailProps<Listing>): ReactElement {
  const listing = query.data;
  const cachedSummary = useCachedListingSummary(id);
  const shareListing = useShareListing();

  return (
    <SummaryQueryState query={query} summary={listing?.summary ?? cachedSummary}>
      {(summary) => (
        <DetailScreen
          query={query}
          title={summary.title}
          hasArtCover={!summary.cover}
          cover={
            <CoverAlbum
              images={listImages(summary, listing)}
              isPartial={!listing}
              fallback={<ListingArtCover listing={summary} />}
            />
          }
          headerActions={
            listing && [
              { icon: 'share-outline', label: '分享', onPress: () => shareListing(listing) },
              { icon: 'ellipsis-horizontal', label: '更多操作', onPress: () => onOpenMenu(listing) },
            ]
          }
          footer={listing ? renderFooter(listing) : !query.error && <PosterContactBarSkeleton />}
        >
          <ListingSummaryCard listing={summary} />
          {listing ? (
            <>
              <ListingSections listing={listing} />
              {children(listing)}
            </>
          ) : (
            <QueryFallback query={query} />
          )}
        </DetailScreen>
      )}
    </SummaryQueryState>
  );
}

function ListingSections({ listing }: { listing: AnyListing }): ReactElement {
  const { summary, description, rentReference } = listing;
  const { id, source, title, property } = summary;
  const userListing = 'author' in listing ? listing : undefined;
  const age = useRelativeTime(summary.updatedAt);
  useRecordVisit({
    type: source === 'agency' ? 'agency_listing' : 'personal_listing',
    id,
    title,
    subtitle: formatFacts(summary),
    image: summary.cover,
    authorId: userListing?.author.id,
  });

  return (
    <>
      <PostStatusNotice state={userListing?.state} />
      {rentReference && <RentReferenceCard reference={rentReference} property={property} />}
      <Notice tone="warning" icon="shield-checkmark">
        {getSafetyAdvice(summary)}
      </Notice>
      {description ? (
        <SectionCard
          title={source === 'wanted' ? '需求说明' : '房源描述'}
          action={<Text variant="caption" color="foreground-muted">{`${age}更新`}</Text>}
        >
          <Text selectable color="foreground-secondary">
            {description}
          </Text>
        </SectionCard>
      ) : null}
    </>
  );
}

/** A member's number is for signed-in readers only, so only an agent's is shared. */
function useShareListing(): (listing: AnyListing) => void {
  const catalog = useCatalog();
  const { shareText } = useSystemActions();
  return (listing) => {
    const { source, title, property } = listing.summary;
    const area = catalog.findArea(property.areaId);
    const lines = [
      `【${getDealLabel(source, property.deal)}】${title}`,
      formatFacts(listing.summary),
      joinLabels(area?.city.name, area?.name),
      'agentPhone' in listing && `经纪人电话：${listing.agentPhone}`,
      '来自柬邻 · 柬埔寨华人生活指南',
    ];
    void shareText(lines.filter(Boolean).join('\n'));
  };
}

function listImages({ cover }: ListingSummary, listing: AnyListing | undefined): DisplayImage[] {
  if (listing) return 'photos' in listing ? listing.photos : listing.images;
  return cover ? [cover] : [];
}

function formatFacts({ property, layout }: ListingSummary): string {
  return joinLabels(formatPrice(property), layout, formatSize(property));
}

function getSafetyAdvice({ source, property }: ListingSummary): string {
  if (source === 'wanted') return '核实身份，当面签约，不要垫付费用。';
  return property.deal === 'rent'
    ? '先看房、核对产权和证件，再付押金。'
    : '先看房、请律师核验产权证，再付定金。';
}
