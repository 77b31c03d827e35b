import type { Schemas } from '@jianlin/api-schema';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { HighlightedHeading, Photo, RatingSummary } from '@/components';
import { getCategoryArt } from '@/constants/category-art';
import { ArtCover, Card, Tag, Text } from '@/design-system';
import { useCatalog } from '@/services/catalog';
import { useCityId, useSavedLocation } from '@/store/user-location.store';
import { formatDistance } from '@/utils/geo';
import { joinLabels } from '@/utils/text';

import { OpenStatusLine } from './hours/OpenStatusLine';

type MerchantSummary = Schemas['MerchantSummary'];

export function RecommendedBadge(): ReactElement {
  return <Tag tone="warning" icon="ribbon" label="推荐" />;
}

export function MerchantArtCover({
  merchant,
}: {
  merchant: Pick<MerchantSummary, 'id' | 'categoryId'>;
}): ReactElement {
  const category = useCatalog().findCategory(merchant.categoryId);
  return <ArtCover source={getCategoryArt(category)} variantKey={merchant.id} />;
}

export const MerchantCard = memo(function MerchantCard({
  merchant,
}: {
  merchant: MerchantSummary;
}): ReactElement {
  const catalog = useCatalog();
  const cityId = useCityId();
  const distance = formatDistance(useSavedLocation(), merchant.location);
  const area = catalog.findArea(merchant.areaId);
  const otherCityName = area?.city.id === cityId ? undefined : area?.city.name;

  return (
    <Card
      testID="merchant-card"
      onPress={() => router.navigate(`/merchants/${merchant.id}`)}
      className="flex-row gap-3 p-3"
    >
      <Photo
        image={merchant.cover}
        fallback={<MerchantArtCover merchant={merchant} />}
        className="h-24 w-24 rounded-image"
      />
      <View className="flex-1 justify-center gap-1">
        <View className="flex-row items-center gap-1.5">
          <HighlightedHeading
            text={merchant.name}
            highlights={merchant.nameHighlights}
            numberOfLines={merchant.hours ? 1 : 2}
          />
          {merchant.recommended && <RecommendedBadge />}
        </View>
        <RatingSummary rating={merchant.rating} />
        <View className="flex-row gap-2">
          <Text variant="caption" color="foreground-muted" numberOfLines={1} className="flex-1">
            {joinLabels(catalog.findCategory(merchant.categoryId)?.name, otherCityName, area?.name)}
          </Text>
          {distance ? (
            <Text testID="merchant-distance" variant="caption" color="foreground-muted">
              {distance}
            </Text>
          ) : null}
        </View>
        {merchant.hours && <OpenStatusLine hours={merchant.hours} />}
      </View>
    </Card>
  );
});
