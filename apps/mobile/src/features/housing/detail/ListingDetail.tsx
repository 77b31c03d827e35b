import type { Schemas } from '@jianlin/api-schema';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import {
  CoverAlbum,
  DetailScreen,
  PostStatusNotice,
  type QuerySnapshot,
  useSystemActions,
} from '@/components';
import { Notice, SectionCard, Text } from '@/design-system';
import { useCatalog } from '@/services/catalog';
import { useRelativeTime } from '@/store/clock.store';
import { useRecordVisit } from '@/store/history.store';
import type { DisplayImage } from '@/utils/image';
import { joinLabels } from '@/utils/text';

import { ListingArtCover } from '../list/ListingCard';
import { formatPrice, formatSize, getDealLabel } from '../listing';
import { ListingSummaryCard } from './ListingSummaryCard';
import { RentReferenceCard } from './RentReferenceCard';

interface ListingDetailProps extends PropsWithChildren {
  query: QuerySnapshot<unknown>;
  listing: Schemas['AgencyListing'] | Schemas['UserListing'];
  images: DisplayImage[];
  footer: ReactNode;
  onOpenMenu: () => void;
}

/** What the details of every source share. Its children follow the description. */
export function ListingDetail({
  query,
  listing,
  images,
  footer,
  onOpenMenu,
  children,
}: ListingDetailProps): ReactElement {
  const { summary, description, rentReference } = listing;
  const { id, source, title, property, layout } = summary;
  const userListing = 'author' in listing ? listing : undefined;
  const area = useCatalog().findArea(property.areaId);
  const age = useRelativeTime(summary.updatedAt);
  const { shareText } = useSystemActions();
  const facts = joinLabels(formatPrice(property), layout, formatSize(property));
  useRecordVisit({
    type: source === 'agency' ? 'agency_listing' : 'personal_listing',
    id,
    title,
    subtitle: facts,
    image: summary.cover,
    authorId: userListing?.author.id,
  });

  /** A member's number is for signed-in readers only, so only an agent's is shared. */
  function shareListing(): void {
    const lines = [
      `【${getDealLabel(source, property.deal)}】${title}`,
      facts,
      joinLabels(area?.city.name, area?.name),
      'agentPhone' in listing && `经纪人电话：${listing.agentPhone}`,
      '来自柬邻 · 柬埔寨华人生活指南',
    ];
    void shareText(lines.filter(Boolean).join('\n'));
  }

  return (
    <DetailScreen
      query={query}
      title={title}
      hasArtCover={images.length === 0}
      cover={<CoverAlbum images={images} fallback={<ListingArtCover listing={summary} />} />}
      headerActions={[
        { icon: 'share-outline', label: '分享', onPress: shareListing },
        { icon: 'ellipsis-horizontal', label: '更多操作', onPress: onOpenMenu },
      ]}
      footer={footer}
    >
      <ListingSummaryCard listing={summary} />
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
      {children}
    </DetailScreen>
  );
}

function getSafetyAdvice({ source, property }: Schemas['ListingSummary']): string {
  if (source === 'wanted') return '核实身份，当面签约，不要垫付费用。';
  return property.deal === 'rent'
    ? '先看房、核对产权和证件，再付押金。'
    : '先看房、请律师核验产权证，再付定金。';
}
