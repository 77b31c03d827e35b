import type { Schemas } from '@jianlin/api-schema';
import islandArt from '@lobehub/fluent-emoji-3d/assets/1f3dd-fe0f.webp';
import houseArt from '@lobehub/fluent-emoji-3d/assets/1f3e0.webp';
import shopArt from '@lobehub/fluent-emoji-3d/assets/1f3ea.webp';
import labelArt from '@lobehub/fluent-emoji-3d/assets/1f3f7-fe0f.webp';
import speechArt from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import bookArt from '@lobehub/fluent-emoji-3d/assets/1f4d6.webp';
import keyArt from '@lobehub/fluent-emoji-3d/assets/1f511.webp';
import smileArt from '@lobehub/fluent-emoji-3d/assets/1f642.webp';
import type { Href } from 'expo-router';

import type { ArtSource } from '@/design-system';

type PostState = Schemas['PostState'];

export const POST_KINDS: Record<Schemas['PostKind'], { label: string; art: ArtSource }> = {
  personal_listing: { label: '房源', art: houseArt },
  wanted_listing: { label: '求租求购', art: keyArt },
  guide: { label: '指南', art: bookArt },
  classified: { label: '分类信息', art: labelArt },
  merchant_review: { label: '商家评价', art: shopArt },
  attraction_review: { label: '景点评价', art: islandArt },
  comment: { label: '评论', art: speechArt },
  shop_claim: { label: '认领申请', art: shopArt },
  shop_onboarding: { label: '入驻申请', art: shopArt },
  shop_edit: { label: '资料修改申请', art: shopArt },
  nickname: { label: '昵称', art: smileArt },
};

/** Returns the screens on which the author reads and edits a post. */
export function getPostRoutes({ id, kind, parentId }: PostState): { view: Href; edit: Href } {
  switch (kind) {
    case 'personal_listing':
    case 'wanted_listing':
      return { view: `/housing/personal/${id}`, edit: `/housing/edit?id=${id}` };
    case 'guide':
      return { view: `/guides/${id}`, edit: `/guides/edit?id=${id}` };
    case 'classified':
      return { view: `/classifieds/${id}`, edit: `/classifieds/edit?id=${id}` };
    case 'comment':
      return { view: `/guides/${parentId}`, edit: `/guides/comment?guideId=${parentId}&id=${id}` };
    case 'merchant_review':
    case 'attraction_review': {
      const params = {
        targetType: kind === 'merchant_review' ? 'merchant' : 'attraction',
        targetId: parentId,
      };
      return { view: { pathname: '/reviews', params }, edit: { pathname: '/reviews/edit', params } };
    }
    case 'shop_claim':
      return { view: '/shops', edit: `/shops/claim?merchantId=${parentId}` };
    case 'shop_onboarding':
      return { view: '/shops', edit: `/shops/onboard?id=${id}` };
    case 'shop_edit':
      return { view: '/shops', edit: `/shops/edit?merchantId=${parentId}` };
    case 'nickname':
      return { view: '/account', edit: '/account/nickname' };
  }
}
