import type { Schemas } from '@jianlin/api-schema';
import heartArt from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  OfflineBanner,
  QueryFallback,
  requireSignIn,
  StateView,
  ThumbnailCardSkeletons,
  useRefreshableScroll,
} from '@/components';
import { Button, Card, ListRow, Screen, TextTabs, useBottomInset } from '@/design-system';
import { useFavoritesQuery, useVisitorFavorites } from '@/features/favorites';
import { GuideCard } from '@/features/guides';
import { MerchantCard } from '@/features/merchants';
import { useIsSignedIn } from '@/store/session.store';

type TargetType = Schemas['FavoriteTargetType'];

const TARGET_TYPES = [
  { value: 'merchant', label: '商家' },
  { value: 'guide', label: '指南' },
] as const;

export function FavoritesScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const query = useFavoritesQuery();
  const visitorFavorites = useVisitorFavorites();
  const [targetType, setTargetType] = useState<TargetType>('merchant');
  const scrollProps = useRefreshableScroll(isSignedIn ? query.refetch : undefined);
  const paddingBottom = useBottomInset();
  const favorites = isSignedIn ? query.data : visitorFavorites;

  const listFavorites = (type: TargetType) =>
    favorites?.filter((favorite) => favorite.targetType === type) ?? [];
  const tabs = TARGET_TYPES.map(({ value, label }) => {
    const count = listFavorites(value).length;
    return { value, label: count > 0 ? `${label} ${count}` : label };
  });

  return (
    <Screen title="我的收藏">
      <View className="px-2 pb-2">
        <TextTabs options={tabs} value={targetType} onChange={setTargetType} />
      </View>
      <FlashList
        key={targetType}
        data={listFavorites(targetType)}
        keyExtractor={(favorite) => favorite.targetId}
        renderItem={({ item: { merchant, guide } }) => (
          <View className="px-4 pb-3">
            {merchant && <MerchantCard merchant={merchant} />}
            {guide && <GuideCard guide={guide} />}
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <View className="px-4 pt-1">
            {isSignedIn ? (
              <OfflineBanner updatedAtMs={query.dataUpdatedAt} className="mb-3" />
            ) : (
              <SyncInvitation />
            )}
          </View>
        }
        ListEmptyComponent={
          <View className="px-4">
            {favorites ? (
              <NoFavoritesView targetType={targetType} />
            ) : (
              <QueryFallback query={query} skeleton={<ThumbnailCardSkeletons />} />
            )}
          </View>
        }
        {...scrollProps}
      />
    </Screen>
  );
}

function SyncInvitation(): ReactElement {
  return (
    <Card className="mb-3 py-1.5">
      <ListRow
        icon="cloud-upload-outline"
        title="收藏只保存在本机"
        subtitle="登录后换手机也不丢"
        trailing={<Button variant="secondary" size="small" label="去登录" onPress={() => requireSignIn()} />}
      />
    </Card>
  );
}

function NoFavoritesView({ targetType }: { targetType: TargetType }): ReactElement {
  const isMerchant = targetType === 'merchant';
  return (
    <StateView
      art={heartArt}
      title={isMerchant ? '还没有收藏商家' : '还没有收藏指南'}
      message="在详情页点“收藏”，下次更好找"
      action={{
        label: '去逛逛',
        onPress: () => (isMerchant ? router.dismissTo('/') : router.navigate('/guides')),
      }}
    />
  );
}
