import { router } from 'expo-router';

import { showActionSheet } from '@/design-system';

export function openListingEditor(): void {
  router.navigate('/housing/edit');
}

export function openWantedEditor(): void {
  router.navigate('/housing/edit?source=wanted');
}

export function openGuideEditor(): void {
  router.navigate('/guides/edit');
}

export function openClassifiedEditor(): void {
  router.navigate('/classifieds/edit');
}

export function showPublishMenu(): void {
  showActionSheet('想发布什么？', [
    {
      title: '分类信息',
      subtitle: '二手、招聘、求购',
      icon: 'pricetags-outline',
      onPress: openClassifiedEditor,
    },
    { title: '个人房源', subtitle: '出租或出售自己的房子', icon: 'home-outline', onPress: openListingEditor },
    { title: '求租求购', subtitle: '写下需求，等房东联系你', icon: 'key-outline', onPress: openWantedEditor },
    {
      title: '经验或提问',
      subtitle: '分享办事经历，或向大家请教',
      icon: 'book-outline',
      onPress: openGuideEditor,
    },
  ]);
}
