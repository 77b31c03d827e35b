import type { Schemas } from '@jianlin/api-schema';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import {
  CoverAlbum,
  DetailScreen,
  openReport,
  PhotoGrid,
  QueryFallback,
  type QuerySnapshot,
  SummaryQueryState,
  TextCardSkeletons,
  useSystemActions,
} from '@/components';
import { SectionCard, Text, TextButton } from '@/design-system';
import { MerchantArtCover, useCachedMerchantSummary, useMerchantQuery } from '@/features/merchants';
import { ReviewSection, useRefreshReviews } from '@/features/reviews';
import { OwnershipCard } from '@/features/shops';
import { useCatalog } from '@/services/catalog';
import { useRecordVisit } from '@/store/history.store';
import { joinLabels } from '@/utils/text';

import { MerchantActionBar } from './MerchantActionBar';
import { MerchantContactCard } from './MerchantContactCard';
import { MerchantSummaryCard } from './MerchantSummaryCard';
import { ProductsCard } from './ProductsCard';
import { buildShareText } from './share-text';

type Merchant = Schemas['Merchant'];

export function MerchantDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMerchantQuery(id);
  const cachedSummary = useCachedMerchantSummary(id);
  return (
    <SummaryQueryState query={query} summary={query.data ?? cachedSummary}>
      {(summary) => <MerchantDetail summary={summary} query={query} />}
    </SummaryQueryState>
  );
}

interface MerchantDetailProps {
  summary: Schemas['MerchantSummary'];
  query: QuerySnapshot<Merchant>;
}

function MerchantDetail({ summary, query }: MerchantDetailProps): ReactElement {
  const { id, name, cover, categoryId, areaId } = summary;
  const merchant = query.data;
  const hasLoadFailed = !merchant && query.error !== null;
  const catalog = useCatalog();
  const refreshReviews = useRefreshReviews(id);
  const { shareText } = useSystemActions();
  const ambienceImages = merchant?.ambienceImages ?? [];
  const subtitle = joinLabels(catalog.findCategory(categoryId)?.name, catalog.findArea(areaId)?.name);
  useRecordVisit({ type: 'merchant', id, title: name, subtitle, image: cover });

  return (
    <DetailScreen
      query={query}
      title={name}
      hasArtCover={!cover && ambienceImages.length === 0}
      cover={
        <CoverAlbum
          images={cover ? [cover, ...ambienceImages] : ambienceImages}
          isPartial={!merchant}
          fallback={<MerchantArtCover merchant={summary} />}
        />
      }
      headerActions={
        merchant && [
          {
            icon: 'share-outline',
            label: '分享',
            onPress: () => shareText(buildShareText(merchant, catalog)),
          },
        ]
      }
      footer={<MerchantActionBar merchant={summary} />}
      onRefresh={refreshReviews}
    >
      <MerchantSummaryCard merchant={summary} />
      {merchant ? (
        <MerchantSections merchant={merchant} />
      ) : (
        <QueryFallback query={query} skeleton={<TextCardSkeletons count={2} />} />
      )}
      {!hasLoadFailed && <ReviewSection targetType="merchant" targetId={id} />}
      {merchant && (
        <>
          <OwnershipCard merchant={merchant} />
          <TextButton
            icon="flag-outline"
            label="举报"
            className="self-center px-4"
            onPress={() => openReport({ targetType: 'merchant', targetId: id, title: name })}
          />
        </>
      )}
    </DetailScreen>
  );
}

function MerchantSections({ merchant }: { merchant: Merchant }): ReactElement {
  const { ambienceImages, menuImages, intro } = merchant;
  return (
    <>
      <MerchantContactCard merchant={merchant} />
      {merchant.products.length > 0 && <ProductsCard merchant={merchant} />}
      {intro ? (
        <SectionCard title="商家简介">
          <Text selectable color="foreground-secondary">
            {intro}
          </Text>
        </SectionCard>
      ) : null}
      {ambienceImages.length > 0 && (
        <SectionCard title="店内环境">
          <PhotoGrid images={ambienceImages} label="环境照片" />
        </SectionCard>
      )}
      {menuImages.length > 0 && (
        <SectionCard title="菜单价目">
          <PhotoGrid images={menuImages} label="菜单" />
        </SectionCard>
      )}
    </>
  );
}
