import type { Schemas } from '@jianlin/api-schema';

export const CONTENT_REASONS = [
  '含有广告或引流信息，请删除后重新提交。',
  '信息不完整或与事实不符，请核实后重新提交。',
  '图片与描述不符，请上传实拍照片。',
  '含有辱骂或人身攻击的内容。',
  '含有他人的隐私信息，请删除后重新提交。',
  '涉及诈骗、赌博或其他违法内容。',
];

const SHOP_REASONS = [
  '证明材料不清晰，请重新拍摄营业执照或门头。',
  '现有材料无法证明你是店铺的经营者。',
  '多次拨打联系电话，未能核实信息。',
  '这家店已经收录，请直接认领。',
  '店铺信息与实际不符，请核实后重新提交。',
];

export const SUSPENSION_REASONS = [
  '多次发布广告或垃圾信息。',
  '发布诈骗或违法信息。',
  '骚扰或威胁其他用户。',
  '发布危害未成年人的内容。',
];

export function listRejectionReasons(kind: Schemas['PostKind']): string[] {
  return kind.startsWith('shop_') ? SHOP_REASONS : CONTENT_REASONS;
}
