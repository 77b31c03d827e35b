import storeArt from '@lobehub/fluent-emoji-3d/assets/1f3ea.webp';
import footprintsArt from '@lobehub/fluent-emoji-3d/assets/1f463.webp';
import memoArt from '@lobehub/fluent-emoji-3d/assets/1f4dd.webp';
import heartArt from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  HeaderBackdrop,
  OfflineBanner,
  ScrollContent,
  type Tile,
  TileGrid,
  openMemberRoute,
} from '@/components';
import { Notice } from '@/design-system';
import { useAccountQuery } from '@/services/account';
import { useIsSignedIn } from '@/store/session.store';

import { ProfileHeader } from './ProfileHeader';
import { ProfileMenu } from './ProfileMenu';

const TILES: Tile[] = [
  { label: '我的收藏', art: heartArt, tint: 'red', onPress: () => router.navigate('/favorites') },
  { label: '足迹', art: footprintsArt, tint: 'lavender', onPress: () => router.navigate('/history') },
  { label: '我的发布', art: memoArt, tint: 'amber', onPress: () => openMemberRoute('/my-posts') },
  { label: '我的店铺', art: storeArt, tint: 'blue', onPress: () => openMemberRoute('/shops') },
];

export function ProfileScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const { data: account, dataUpdatedAt, refetch } = useAccountQuery();

  return (
    <View className="flex-1 bg-canvas">
      <View>
        <View className="absolute inset-x-0 -bottom-8 top-0">
          <HeaderBackdrop />
        </View>
        <ProfileHeader />
      </View>
      <ScrollContent onRefresh={isSignedIn ? refetch : undefined}>
        <TileGrid tiles={TILES} />
        <OfflineBanner updatedAtMs={dataUpdatedAt} />
        {account?.suspended && (
          <Notice tone="danger" icon="alert-circle" title="账号已停用，暂时不能发布内容">
            {`原因：${account.suspensionReason}\n如有异议，可以通过“意见反馈”申诉。`}
          </Notice>
        )}
        <ProfileMenu />
      </ScrollContent>
    </View>
  );
}
