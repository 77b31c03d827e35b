import type { Schemas } from '@jianlin/api-schema';
import briefcaseArt from '@lobehub/fluent-emoji-3d/assets/1f4bc.webp';
import megaphoneArt from '@lobehub/fluent-emoji-3d/assets/1f4e3.webp';
import bicycleArt from '@lobehub/fluent-emoji-3d/assets/1f6b2.webp';

type ClassifiedCategory = Schemas['ClassifiedCategory'];

export const CATEGORY_IDS = ['secondhand', 'job', 'wanted'] as const satisfies ClassifiedCategory[];

export const CATEGORIES = {
  secondhand: {
    label: '二手',
    art: bicycleArt,
    tint: 'orange',
    tone: 'warning',
    priceLabel: '价格',
    bodyLabel: '物品描述',
    titlePlaceholder: '标题，如：九成新手机 256G',
    bodyPlaceholder: '说说品牌型号、用了多久、有没有毛病、在哪里交易',
    pricePlaceholder: '如 $120，不填为面议',
  },
  job: {
    label: '招聘',
    art: briefcaseArt,
    tint: 'blue',
    tone: 'info',
    priceLabel: '薪资',
    bodyLabel: '职位描述',
    titlePlaceholder: '标题，如：川菜馆招炒锅师傅',
    bodyPlaceholder: '写清工作内容、要求、工时、食宿，以及签证由谁办理',
    pricePlaceholder: '如 $800-1,200/月',
  },
  wanted: {
    label: '求购',
    art: megaphoneArt,
    tint: 'green',
    tone: 'primary',
    priceLabel: '预算',
    bodyLabel: '求购说明',
    titlePlaceholder: '标题，如：求购一台小冰箱',
    bodyPlaceholder: '说说想要的规格和成色，能不能上门取货',
    pricePlaceholder: '如 $80，不填为面议',
  },
} as const satisfies Record<ClassifiedCategory, object>;

export const CATEGORY_OPTIONS = CATEGORY_IDS.map((id) => ({ value: id, label: CATEGORIES[id].label }));

/** Reads a route parameter, which may hold anything. */
export function parseCategory(parameter: string | undefined): ClassifiedCategory | undefined {
  return CATEGORY_IDS.find((id) => id === parameter);
}
