import type { Schemas } from '@jianlin/api-schema';

export const SECTION_LABELS: Record<Schemas['GuideSection'], string> = {
  visa: '签证',
  'work-permit': '劳工证',
  driving: '驾照',
  business: '公司税务',
  customs: '海关物流',
  telecom: '手机网络',
  banking: '银行',
  utilities: '租房水电',
  health: '医疗保险',
  education: '子女教育',
  safety: '安全求助',
  other: '生活日常',
};

export const BLOCK_TYPE_LABELS: Record<Schemas['GuideBlockType'], string> = {
  paragraph: '段落',
  heading: '小标题',
  notice: '提醒',
  steps: '办理步骤',
  checklist: '材料清单',
  facts: '要点速览',
};
