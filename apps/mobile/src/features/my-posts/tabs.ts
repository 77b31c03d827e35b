import type { Schemas } from '@jianlin/api-schema';
import { router } from 'expo-router';

import { POST_KINDS, type StateAction } from '@/components';

import {
  openClassifiedEditor,
  openGuideEditor,
  openListingEditor,
  openWantedEditor,
  showPublishMenu,
} from './publish-menu';

export interface MyPostsTab {
  value: string;
  label: string;
  /** Absent on the tab that lists every kind. */
  kind?: Schemas['PostKind'];
  emptyMessage: string;
  emptyAction: StateAction;
}

function buildKindTab(
  kind: Schemas['PostKind'],
  emptyMessage: string,
  label: string,
  onPress: () => void,
): MyPostsTab {
  return { value: kind, label: POST_KINDS[kind].label, kind, emptyMessage, emptyAction: { label, onPress } };
}

export const MY_POSTS_TABS: [MyPostsTab, ...MyPostsTab[]] = [
  {
    value: 'all',
    label: '全部',
    emptyMessage: '出闲置、找房子、问办事，都可以从这里开始',
    emptyAction: { label: '去发布', onPress: showPublishMenu },
  },
  buildKindTab('personal_listing', '有房出租或出售？让找房的人直接联系你', '发布房源', openListingEditor),
  buildKindTab('wanted_listing', '写下区域和预算，等房东来找你', '发布需求', openWantedEditor),
  buildKindTab('guide', '你办过的事，也许正是别人在找的答案', '写经验或提问', openGuideEditor),
  buildKindTab('classified', '二手、招聘、求购，审核通过后展示 30 天', '发布分类信息', openClassifiedEditor),
  buildKindTab('merchant_review', '去过的店怎么样？给大家一个参考', '去看看商家', () =>
    router.navigate('/merchants'),
  ),
  buildKindTab('attraction_review', '玩过的地方值不值得去？说说你的感受', '去看看景点', () =>
    router.navigate('/attractions'),
  ),
  buildKindTab('comment', '也许有人正等着你的回答', '去看看指南', () => router.navigate('/guides')),
];
