import type { Schemas } from '@jianlin/api-schema';

import type { Option, Tone } from '@/design-system';

export type GuideType = Schemas['GuideType'];

export const EDITORIAL_BYLINE = '柬邻编辑部';

export const GUIDE_TYPES: Record<GuideType, { label: string; tone: Tone; commentNoun: string }> = {
  experience: { label: '经验', tone: 'primary', commentNoun: '评论' },
  question: { label: '提问', tone: 'info', commentNoun: '回答' },
};

export const TYPE_IDS = Object.keys(GUIDE_TYPES) as GuideType[];

export const TYPE_OPTIONS: Option<GuideType>[] = TYPE_IDS.map((value) => ({
  value,
  label: GUIDE_TYPES[value].label,
}));
