import memoArt from '@lobehub/fluent-emoji-3d/assets/1f4dd.webp';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PagedList, POST_KINDS, SignInGate, StateView } from '@/components';
import { Button, Screen, TextTabs } from '@/design-system';

import { MyPostCard } from './MyPostCard';
import { showPublishMenu } from './publish-menu';
import { useMyPostsQuery } from './queries';
import { MY_POSTS_TABS, type MyPostsTab } from './tabs';

export function MyPostsScreen(): ReactElement {
  const params = useLocalSearchParams<{ kind?: string }>();
  const tab = MY_POSTS_TABS.find(({ value }) => value === params.kind) ?? MY_POSTS_TABS[0];

  return (
    <SignInGate message="登录后可以发布和管理你的内容" screenTitle="我的发布">
      <Screen
        title="我的发布"
        headerRight={<Button variant="text" label="发布" className="px-2" onPress={showPublishMenu} />}
      >
        <View className="flex-row px-1.5 pb-1">
          <TextTabs
            options={MY_POSTS_TABS}
            value={tab.value}
            onChange={(kind) => router.setParams({ kind })}
          />
        </View>
        <MyPostList key={tab.value} tab={tab} />
      </Screen>
    </SignInGate>
  );
}

function MyPostList({ tab }: { tab: MyPostsTab }): ReactElement {
  const query = useMyPostsQuery(tab.kind);
  const { label, art } = tab.kind ? POST_KINDS[tab.kind] : { label: '内容', art: memoArt };
  return (
    <PagedList
      query={query}
      renderItem={(post) => <MyPostCard post={post} showsKind={!tab.kind} />}
      empty={
        <StateView
          art={art}
          title={`还没有发布过${label}`}
          message={tab.emptyMessage}
          action={tab.emptyAction}
        />
      }
    />
  );
}
