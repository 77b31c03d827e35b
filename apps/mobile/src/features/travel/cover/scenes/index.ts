import type { Schemas } from '@jianlin/api-schema';

import type { Scene } from '../geometry';
import {
  drawMarketHall,
  drawMemorial,
  drawMonument,
  drawMuseum,
  drawPagoda,
  drawPalace,
  drawStadium,
  drawStatue,
  drawStupa,
} from './landmarks';
import {
  drawBeach,
  drawCave,
  drawFarm,
  drawIsland,
  drawMountain,
  drawRailway,
  drawWaterfall,
} from './landscapes';
import { drawMarket, drawRiverside } from './streets';
import {
  drawTempleFaces,
  drawTempleGate,
  drawTempleJungle,
  drawTemplePyramid,
  drawTempleShrines,
  drawTempleTerrace,
  drawTempleTowers,
} from './temples';

export const SCENE_BUILDERS: Record<Schemas['AttractionScene'], () => Scene> = {
  temple_towers: drawTempleTowers,
  temple_faces: drawTempleFaces,
  temple_jungle: drawTempleJungle,
  temple_gate: drawTempleGate,
  temple_pyramid: drawTemplePyramid,
  temple_shrines: drawTempleShrines,
  temple_terrace: drawTempleTerrace,
  palace: drawPalace,
  pagoda: drawPagoda,
  stupa: drawStupa,
  museum: drawMuseum,
  memorial: drawMemorial,
  monument: drawMonument,
  statue: drawStatue,
  stadium: drawStadium,
  market_hall: drawMarketHall,
  market: drawMarket,
  riverside: drawRiverside,
  beach: drawBeach,
  island: drawIsland,
  mountain: drawMountain,
  waterfall: drawWaterfall,
  cave: drawCave,
  farm: drawFarm,
  railway: drawRailway,
};
