import type { Schemas } from '@jianlin/api-schema';
import shopArt from '@lobehub/fluent-emoji-3d/assets/1f3ea.webp';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PagedList, QueryFallback, ScrollContent, SignInGate, TextCardSkeletons } from '@/components';
import {
  Art,
  Button,
  Card,
  ListCard,
  ListRow,
  Notice,
  Screen,
  SectionCard,
  Tag,
  Text,
} from '@/design-system';

import { ApplicationCard } from './ApplicationCard';
import { useApplicationListQuery, useMyShopsQuery } from './queries';
import { ShopSummary } from './ShopSummary';
import { StepIndicator } from './StepIndicator';

export function MyShopsScreen(): ReactElement {
  return (
    <Screen title="我的店铺">
      <SignInGate message="登录后可以免费认领或入驻店铺">
        <MyShops />
      </SignInGate>
    </Screen>
  );
}

function MyShops(): ReactElement {
  const shopsQuery = useMyShopsQuery();
  const applicationsQuery = useApplicationListQuery();
  const shops = shopsQuery.data?.items;

  if (!shops) {
    return (
      <ScrollContent>
        <QueryFallback query={shopsQuery} />
      </ScrollContent>
    );
  }
  return (
    <PagedList
      query={applicationsQuery}
      header={
        <View className="gap-3 pb-3">
          {shops.length === 0 && <InvitationBanner />}
          {shops.map((shop) => (
            <OwnedShopCard key={shop.id} shop={shop} />
          ))}
          <ListCard>
            <ListRow
              icon="search-outline"
              title="认领已有店铺"
              subtitle="在柬邻已经能搜到我的店"
              onPress={() => router.navigate('/shops/find')}
            />
            <ListRow
              icon="storefront-outline"
              title="新店入驻"
              subtitle="还没有被收录，三步填好资料"
              onPress={() => router.navigate('/shops/onboard')}
            />
          </ListCard>
        </View>
      }
      getSectionTitle={() => '申请进度'}
      renderItem={(application) => <ApplicationCard application={application} />}
      skeleton={<TextCardSkeletons count={1} />}
      empty={shops.length === 0 && <ProcessCard />}
      onRefresh={() => {
        void shopsQuery.refetch();
        return applicationsQuery.refetch();
      }}
    />
  );
}

function InvitationBanner(): ReactElement {
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-primary-subtle p-5">
      <View className="flex-1 gap-1.5">
        <Text variant="title">让同胞找到你的店</Text>
        <Text variant="caption" color="foreground-secondary">
          自己更新电话、营业时间、照片和商品。认领和入驻都不收费。
        </Text>
      </View>
      <Art source={shopArt} size={72} />
    </View>
  );
}

function ProcessCard(): ReactElement {
  return (
    <SectionCard title="申请流程">
      <View className="gap-3.5 pt-1">
        <StepIndicator labels={['提交证明', '人工审核', '管理店铺']} currentIndex={0} />
        <Text variant="caption" color="foreground-muted">
          请准备好营业执照、税务登记证或店铺租约的照片。提交后可以在这里查看进度。
        </Text>
      </View>
    </SectionCard>
  );
}

function OwnedShopCard({ shop }: { shop: Schemas['Shop'] }): ReactElement {
  return (
    <Card className="gap-3.5">
      <ShopSummary
        shop={shop}
        trailing={shop.isHidden ? <Tag label="已下架" /> : <Tag tone="primary" label="展示中" />}
      />
      {shop.isHidden && <Notice tone="warning">顾客暂时看不到这家店，如有疑问请联系客服。</Notice>}
      <View className="flex-row gap-2">
        {!shop.isHidden && (
          <Button
            variant="neutral"
            label="查看主页"
            className="min-h-11 flex-1 px-2"
            onPress={() => router.navigate(`/merchants/${shop.id}`)}
          />
        )}
        <Button
          label="修改资料"
          className="min-h-11 flex-1 px-2"
          onPress={() => router.navigate(`/shops/edit?merchantId=${shop.id}`)}
        />
      </View>
    </Card>
  );
}
