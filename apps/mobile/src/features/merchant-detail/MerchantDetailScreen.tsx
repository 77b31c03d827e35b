import type { Schemas } from '@jianlin/api-schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import {
  CoverAlbum,
  DetailQueryState,
  DetailScreen,
  openReport,
  PhotoGrid,
  TextCardSkeletons,
  useSystemActions,
} from '@/components';
import { SectionCard, SkeletonGroup, Text, TextButton } from '@/design-system';
import { MerchantArtCover, useMerchantQuery } from '@/features/merchants';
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
  return (
    <DetailQueryState query={query}>
      {(merchant) => <MerchantDetail merchant={merchant} query={query} />}
    </DetailQueryState>
  );
}

function MerchantDetail({
  merchant,
  query,
}: {
  merchant: Merchant;
  query: UseQueryResult<Merchant>;
}): ReactElement {
  const catalog = useCatalog();
  const refreshReviews = useRefreshReviews(merchant.id);
  const { shareText } = useSystemActions();
  const { cover, ambienceImages, menuImages, intro } = merchant;
  const subtitle = joinLabels(
    catalog.findCategory(merchant.categoryId)?.name,
    catalog.findArea(merchant.areaId)?.name,
  );
  useRecordVisit({ type: 'merchant', id: merchant.id, title: merchant.name, subtitle, image: cover });

  return (
    <DetailScreen
      query={query}
      title={merchant.name}
      hasArtCover={!cover && ambienceImages.length === 0}
      cover={
        <CoverAlbum
          images={cover ? [cover, ...ambienceImages] : ambienceImages}
          fallback={<MerchantArtCover merchant={merchant} />}
        />
      }
      headerActions={[
        { icon: 'share-outline', label: '分享', onPress: () => shareText(buildShareText(merchant, catalog)) },
      ]}
      footer={<MerchantActionBar merchant={merchant} />}
      onRefresh={refreshReviews}
    >
      <MerchantSummaryCard merchant={merchant} />
      {query.isPlaceholderData ? (
        <SkeletonGroup>
          <TextCardSkeletons count={2} />
        </SkeletonGroup>
      ) : (
        <MerchantContactCard merchant={merchant} />
      )}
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
      <ReviewSection targetType="merchant" targetId={merchant.id} />
      {!query.isPlaceholderData && <OwnershipCard merchant={merchant} />}
      <TextButton
        icon="flag-outline"
        label="举报"
        className="self-center px-4"
        onPress={() => openReport({ targetType: 'merchant', targetId: merchant.id, title: merchant.name })}
      />
    </DetailScreen>
  );
}
