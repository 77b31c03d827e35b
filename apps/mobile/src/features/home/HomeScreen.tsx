import type { Schemas } from '@jianlin/api-schema';
import storeArt from '@lobehub/fluent-emoji-3d/assets/1f3ea.webp';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { HeaderBackdrop, PagedList, StateView } from '@/components';
import { Icon, Text, TextButton, TextTabs } from '@/design-system';
import { useLocationRequest } from '@/features/location';
import { MerchantCard, useMerchantListQuery } from '@/features/merchants';
import { useCatalogQuery } from '@/services/catalog';
import { useSavedLocation } from '@/store/user-location.store';

import { FEED_TABS, type FeedName, FEEDS } from './feeds';
import { HomeHeader } from './HomeHeader';
import { HomeTiles } from './HomeTiles';

export function HomeScreen(): ReactElement {
  const hasLocation = useSavedLocation() !== null;
  const [feedName, setFeedName] = useState<FeedName>('recommended');
  const { params, emptyTitle } = FEEDS[feedName];
  const catalogQuery = useCatalogQuery();
  const feedQuery = useMerchantListQuery(hasLocation ? { ...params, sort: 'nearest' } : params);

  function getSectionTitle(merchant: Schemas['MerchantSummary']): string | undefined {
    if (feedName === 'recommended' && merchant.recommended) return undefined;
    if (hasLocation && !merchant.location) return '位置未知';
    return feedName === 'recommended' ? '更多商家' : undefined;
  }

  const listHeader = (
    <>
      <HomeTiles />
      <View className="-ml-1.5 flex-row items-center justify-between pb-1.5 pt-2">
        <TextTabs options={FEED_TABS} value={feedName} onChange={setFeedName} />
        {hasLocation ? <DistanceOrderLabel /> : <EnableLocationButton />}
      </View>
    </>
  );

  return (
    <View className="flex-1 bg-canvas">
      <View>
        {/* The backdrop continues behind the top of the list, so that the tile card overlaps it. */}
        <View className="absolute inset-x-0 -bottom-8 top-0">
          <HeaderBackdrop />
        </View>
        <HomeHeader />
      </View>
      <PagedList
        query={feedQuery}
        unit="家"
        header={listHeader}
        getSectionTitle={getSectionTitle}
        renderItem={(merchant) => <MerchantCard merchant={merchant} />}
        empty={
          <StateView
            art={storeArt}
            title={emptyTitle}
            action={{ label: '按行业找商家', onPress: () => router.navigate('/categories') }}
          />
        }
        onRefresh={() => {
          void catalogQuery.refetch();
          return feedQuery.refetch();
        }}
      />
    </View>
  );
}

function DistanceOrderLabel(): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="navigate" size={13} color="foreground-muted" />
      <Text variant="caption" color="foreground-muted">
        由近到远
      </Text>
    </View>
  );
}

function EnableLocationButton(): ReactElement {
  const { isLocating, requestLocation } = useLocationRequest();
  return (
    <TextButton
      icon="locate"
      label="开启定位"
      color="primary"
      disabled={isLocating}
      onPress={requestLocation}
    />
  );
}
