import type { Schemas } from '@jianlin/api-schema';

export const POST_KIND_LABELS: Record<Schemas['PostKind'], string> = {
  merchant_review: '商家评价',
  attraction_review: '景点评价',
  guide: '经验问答',
  comment: '评论回答',
  personal_listing: '个人房源',
  wanted_listing: '求租求购',
  classified: '分类信息',
  shop_claim: '店铺认领',
  shop_onboarding: '店铺入驻',
  shop_edit: '店铺修改',
  nickname: '昵称',
};

export function toLabelOptions<Value extends string>(
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
