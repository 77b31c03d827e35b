import type { Schemas } from '@jianlin/api-schema';

import type { ArtSource } from '@/design-system';

const templeArt: ArtSource = require('@lobehub/fluent-emoji-3d/assets/1f6d5.webp');
const lotusArt: ArtSource = require('@lobehub/fluent-emoji-3d/assets/1fab7.webp');

/** The picture on an attraction's map pin. */
export const SCENE_ART: Record<Schemas['AttractionScene'], ArtSource> = {
  temple_towers: templeArt,
  temple_faces: templeArt,
  temple_jungle: templeArt,
  temple_gate: templeArt,
  temple_pyramid: templeArt,
  temple_shrines: templeArt,
  temple_terrace: templeArt,
  pagoda: lotusArt,
  stupa: lotusArt,
  palace: require('@lobehub/fluent-emoji-3d/assets/1f451.webp'),
  museum: require('@lobehub/fluent-emoji-3d/assets/1f3db-fe0f.webp'),
  memorial: require('@lobehub/fluent-emoji-3d/assets/1f54a-fe0f.webp'),
  monument: require('@lobehub/fluent-emoji-3d/assets/26f2.webp'),
  statue: require('@lobehub/fluent-emoji-3d/assets/1f981.webp'),
  stadium: require('@lobehub/fluent-emoji-3d/assets/1f3df-fe0f.webp'),
  market_hall: require('@lobehub/fluent-emoji-3d/assets/1f6cd-fe0f.webp'),
  market: require('@lobehub/fluent-emoji-3d/assets/1f3ee.webp'),
  riverside: require('@lobehub/fluent-emoji-3d/assets/1f306.webp'),
  beach: require('@lobehub/fluent-emoji-3d/assets/1f3d6-fe0f.webp'),
  island: require('@lobehub/fluent-emoji-3d/assets/1f3dd-fe0f.webp'),
  mountain: require('@lobehub/fluent-emoji-3d/assets/26f0-fe0f.webp'),
  waterfall: require('@lobehub/fluent-emoji-3d/assets/1f3de-fe0f.webp'),
  cave: require('@lobehub/fluent-emoji-3d/assets/1f987.webp'),
  farm: require('@lobehub/fluent-emoji-3d/assets/1f33f.webp'),
  railway: require('@lobehub/fluent-emoji-3d/assets/1f6e4-fe0f.webp'),
};
