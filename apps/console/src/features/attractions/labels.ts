import type { Schemas } from '@jianlin/api-schema';

export const SCENE_LABELS: Record<Schemas['AttractionScene'], string> = {
  temple_towers: '古寺 · 莲花塔',
  temple_faces: '古寺 · 四面佛',
  temple_jungle: '古寺 · 丛林',
  temple_gate: '古寺 · 城门',
  temple_pyramid: '古寺 · 庙山',
  temple_shrines: '古寺 · 塔群',
  temple_terrace: '古寺 · 台基',
  palace: '王宫',
  pagoda: '佛寺',
  stupa: '佛塔',
  museum: '博物馆',
  memorial: '纪念馆',
  monument: '纪念碑',
  statue: '雕像',
  stadium: '体育场',
  market_hall: '穹顶市场',
  market: '集市',
  riverside: '河滨',
  beach: '海滩',
  island: '海岛',
  mountain: '山地',
  waterfall: '瀑布',
  cave: '洞穴',
  farm: '农园',
  railway: '铁路',
};

export const LIGHTING_LABELS: Record<Schemas['AttractionLighting'], string> = {
  dawn: '清晨',
  day: '白天',
  mist: '薄雾',
  golden: '斜阳',
  dusk: '黄昏',
  night: '夜晚',
};
