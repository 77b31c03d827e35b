import type { Schemas } from '@jianlin/api-schema';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Photo } from '@/components';
import { Button, Tag, Text } from '@/design-system';
import { MerchantArtCover } from '@/features/merchants';
import { useCatalog } from '@/services/catalog';
import { joinLabels } from '@/utils/text';

type Shop = Schemas['Shop'];

export function ShopSummary({ shop, trailing }: { shop: Shop; trailing?: ReactNode }): ReactElement {
  const catalog = useCatalog();
  return (
    <View className="flex-row items-center gap-3">
      <Photo
        image={shop.cover}
        fallback={<MerchantArtCover merchant={shop} />}
        className="h-16 w-16 rounded-image"
      />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {shop.name}
        </Text>
        <Text variant="caption" color="foreground-muted" numberOfLines={1}>
          {joinLabels(catalog.findCategory(shop.categoryId)?.name, catalog.findArea(shop.areaId)?.name)}
        </Text>
        {shop.address ? (
          <Text variant="caption" color="foreground-muted" numberOfLines={1}>
            {shop.address}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

export function ClaimableShopRow({ shop }: { shop: Shop }): ReactElement {
  const trailing =
    shop.ownership === 'unclaimed' ? (
      <Button
        size="small"
        variant="secondary"
        label="认领"
        aria-label={`认领${shop.name}`}
        onPress={() => router.navigate(`/shops/claim?merchantId=${shop.id}`)}
      />
    ) : (
      <Tag label={shop.ownership === 'viewer' ? '你的店铺' : '已被认领'} />
    );
  return (
    <View className="py-3">
      <ShopSummary shop={shop} trailing={trailing} />
    </View>
  );
}
