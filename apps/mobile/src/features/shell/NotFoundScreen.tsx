import compassArt from '@lobehub/fluent-emoji-3d/assets/1f9ed.webp';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { StateView } from '@/components';
import { Screen } from '@/design-system';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="">
      <StateView
        art={compassArt}
        title="找不到这个页面"
        message="链接可能不完整，或者需要更新柬邻才能打开"
        action={{ label: '回到首页', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
