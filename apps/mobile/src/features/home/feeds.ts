import type { MerchantListParams } from '@/features/merchants';

export type FeedName = 'recommended' | 'open' | 'new';

interface Feed {
  params: MerchantListParams;
  emptyTitle: string;
}

export const FEED_TABS = [
  { value: 'recommended', label: '推荐' },
  { value: 'open', label: '营业中' },
  { value: 'new', label: '新入驻' },
] as const;

export const FEEDS: Record<FeedName, Feed> = {
  recommended: { params: { recommendedFirst: true }, emptyTitle: '这个城市还没有商家入驻' },
  open: { params: { openNow: true }, emptyTitle: '现在没有营业中的商家' },
  new: { params: { joinedWithinDays: 90, sort: 'newest' }, emptyTitle: '最近 90 天没有新入驻的商家' },
};
