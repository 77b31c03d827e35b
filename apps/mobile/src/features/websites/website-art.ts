import type { Schemas } from '@jianlin/api-schema';

import type { ArtSource } from '@/design-system';

export const WEBSITE_ART: Record<Schemas['WebsiteIcon'], ArtSource> = {
  globe: require('@lobehub/fluent-emoji-3d/assets/1f310.webp'),
  government: require('@lobehub/fluent-emoji-3d/assets/1f3db-fe0f.webp'),
  arrival: require('@lobehub/fluent-emoji-3d/assets/1f6ec.webp'),
  passport: require('@lobehub/fluent-emoji-3d/assets/1f6c2.webp'),
  id_card: require('@lobehub/fluent-emoji-3d/assets/1faaa.webp'),
  police: require('@lobehub/fluent-emoji-3d/assets/1f693.webp'),
  work: require('@lobehub/fluent-emoji-3d/assets/1f4bc.webp'),
  tax: require('@lobehub/fluent-emoji-3d/assets/1f9fe.webp'),
  customs: require('@lobehub/fluent-emoji-3d/assets/1f4e6.webp'),
  company: require('@lobehub/fluent-emoji-3d/assets/1f3e2.webp'),
  bank: require('@lobehub/fluent-emoji-3d/assets/1f3e6.webp'),
  payment: require('@lobehub/fluent-emoji-3d/assets/1f4b3.webp'),
  car: require('@lobehub/fluent-emoji-3d/assets/1f697.webp'),
  electricity: require('@lobehub/fluent-emoji-3d/assets/1f4a1.webp'),
  water: require('@lobehub/fluent-emoji-3d/assets/1f4a7.webp'),
  health: require('@lobehub/fluent-emoji-3d/assets/1f3e5.webp'),
  school: require('@lobehub/fluent-emoji-3d/assets/1f393.webp'),
  phone: require('@lobehub/fluent-emoji-3d/assets/1f4f1.webp'),
  ticket: require('@lobehub/fluent-emoji-3d/assets/1f3ab.webp'),
  airport: require('@lobehub/fluent-emoji-3d/assets/2708-fe0f.webp'),
};
