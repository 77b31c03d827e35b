import type { Schemas } from '@jianlin/api-schema';

/** Daylight colours of everything that a scene draws. */
const MATERIAL_COLORS = {
  stone: '#C9AE88',
  darkStone: '#8F7759',
  shadow: '#33271F',
  brick: '#C9785A',
  wall: '#FFF6E3',
  roof: '#D9622B',
  gold: '#F5BC3C',
  canvas: '#2E8FA3',
  bark: '#E8D9B8',
  wood: '#7A5236',
  leaf: '#58A862',
  darkLeaf: '#27704C',
  grass: '#93C46D',
  sand: '#F8E9C4',
  pavement: '#DDD2BD',
  sea: '#25B1C4',
  foam: '#FFFFFF',
  blossom: '#FF9DB8',
};

/** `haze` is the colour of distant land; `lamp` emits light, so no lighting tints it. */
export type Material = keyof typeof MATERIAL_COLORS | 'haze' | 'lamp';

export type Lighting = {
  /** From the top of the sky to the horizon. */
  sky: [string, string, string];
  haze: string;
  sun: { color: string; x: number; y: number; radius: number };
  tint: string;
  /** From 0 (daylight colours) to 1 (silhouettes in the tint). */
  tintStrength: number;
};

export const LIGHTINGS: Record<Schemas['AttractionLighting'], Lighting> = {
  dawn: {
    sky: ['#6B5596', '#E58E86', '#FFD08A'],
    haze: '#B5717F',
    sun: { color: '#FFF3C8', x: 262, y: 104, radius: 30 },
    tint: '#35183F',
    tintStrength: 0.62,
  },
  day: {
    sky: ['#4FA9E8', '#9BD3F5', '#E6F6FB'],
    haze: '#9CCBBE',
    sun: { color: '#FFFBE0', x: 322, y: 52, radius: 19 },
    tint: '#FFFFFF',
    tintStrength: 0,
  },
  mist: {
    sky: ['#9CC9BD', '#CFE5D8', '#F4F5E4'],
    haze: '#A3C6B2',
    sun: { color: '#FFFFF4', x: 96, y: 62, radius: 22 },
    tint: '#4F8577',
    tintStrength: 0.24,
  },
  golden: {
    sky: ['#F2A552', '#FACF85', '#FFF1C9'],
    haze: '#DDB36F',
    sun: { color: '#FFFAE2', x: 104, y: 84, radius: 27 },
    tint: '#B5581A',
    tintStrength: 0.22,
  },
  dusk: {
    sky: ['#3F4A8A', '#D96F72', '#FFB25E'],
    haze: '#A45C6B',
    sun: { color: '#FFE2A0', x: 112, y: 142, radius: 28 },
    tint: '#3A1F3D',
    tintStrength: 0.5,
  },
  night: {
    sky: ['#0F1B45', '#26367A', '#5A5A9E'],
    haze: '#2C3570',
    sun: { color: '#FFF6D6', x: 316, y: 54, radius: 14 },
    tint: '#161C4A',
    tintStrength: 0.46,
  },
};

const LAMP_COLOR = '#FFE29A';

function mixColors(baseColor: string, tintColor: string, tintStrength: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const base = parseInt(baseColor.slice(offset, offset + 2), 16);
    const tint = parseInt(tintColor.slice(offset, offset + 2), 16);
    return Math.round(base + (tint - base) * tintStrength);
  });
  return `rgb(${channels.join(',')})`;
}

export function getMaterialColor(material: Material, lighting: Lighting): string {
  if (material === 'haze') return lighting.haze;
  if (material === 'lamp') return LAMP_COLOR;
  return mixColors(MATERIAL_COLORS[material], lighting.tint, lighting.tintStrength);
}
