import type { Schemas } from '@jianlin/api-schema';

import { POST_KIND_LABELS } from '@/constants/labels';

export const REASON_LABELS: Record<Schemas['ReportReason'], string> = {
  false_information: '虚假信息',
  harassment: '骚扰辱骂',
  spam: '垃圾广告',
  fraud: '诈骗',
  illegal: '违法内容或交易',
  minor_safety: '危害未成年人',
  violent_threat: '暴力威胁',
  other: '其他',
};

export const RESOLUTION_LABELS: Record<Schemas['ReportResolution'], string> = {
  dismissed: '已关闭',
  removed: '已下架内容',
  suspended: '已封禁发布者',
};

const TARGET_LABELS: Record<Schemas['ReportTargetType'], string> = {
  post: '已删除的内容',
  user: '用户',
  merchant: '商家',
  attraction: '景点',
  agency_listing: '中介房源',
};

export function getTargetLabel({ currentPost, targetType }: Schemas['Report']): string {
  return currentPost ? POST_KIND_LABELS[currentPost.state.kind] : TARGET_LABELS[targetType];
}
