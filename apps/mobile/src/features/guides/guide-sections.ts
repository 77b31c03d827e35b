import type { Schemas } from '@jianlin/api-schema';
import backpackArt from '@lobehub/fluent-emoji-3d/assets/1f392.webp';
import officeArt from '@lobehub/fluent-emoji-3d/assets/1f3e2.webp';
import bankArt from '@lobehub/fluent-emoji-3d/assets/1f3e6.webp';
import bulbArt from '@lobehub/fluent-emoji-3d/assets/1f4a1.webp';
import packageArt from '@lobehub/fluent-emoji-3d/assets/1f4e6.webp';
import phoneArt from '@lobehub/fluent-emoji-3d/assets/1f4f1.webp';
import carArt from '@lobehub/fluent-emoji-3d/assets/1f697.webp';
import sirenArt from '@lobehub/fluent-emoji-3d/assets/1f6a8.webp';
import passportControlArt from '@lobehub/fluent-emoji-3d/assets/1f6c2.webp';
import basketArt from '@lobehub/fluent-emoji-3d/assets/1f9fa.webp';
import stethoscopeArt from '@lobehub/fluent-emoji-3d/assets/1fa7a.webp';
import idCardArt from '@lobehub/fluent-emoji-3d/assets/1faaa.webp';

import type { ArtSource, Tint } from '@/design-system';

export type GuideSection = Schemas['GuideSection'];

export const GUIDE_SECTIONS: Record<GuideSection, { label: string; art: ArtSource; tint: Tint }> = {
  visa: { label: '签证', art: passportControlArt, tint: 'blue' },
  'work-permit': { label: '劳工证', art: idCardArt, tint: 'green' },
  driving: { label: '驾照', art: carArt, tint: 'red' },
  business: { label: '公司税务', art: officeArt, tint: 'purple' },
  banking: { label: '银行', art: bankArt, tint: 'indigo' },
  telecom: { label: '手机网络', art: phoneArt, tint: 'cyan' },
  customs: { label: '海关物流', art: packageArt, tint: 'brown' },
  utilities: { label: '租房水电', art: bulbArt, tint: 'amber' },
  health: { label: '医疗保险', art: stethoscopeArt, tint: 'green' },
  education: { label: '子女教育', art: backpackArt, tint: 'pink' },
  safety: { label: '安全求助', art: sirenArt, tint: 'red' },
  other: { label: '生活日常', art: basketArt, tint: 'orange' },
};

/** In display order. */
export const SECTION_IDS = Object.keys(GUIDE_SECTIONS) as GuideSection[];
