import { drawGallery, drawStoneFace, drawTerraces, drawTowers } from '../buildings';
import {
  fillPaths,
  type Scene,
  listSpacedValues,
  strokePaths,
  traceArch,
  traceBars,
  traceBox,
  traceDome,
  traceEllipse,
  traceSpire,
} from '../geometry';
import {
  drawBirds,
  drawCauseway,
  drawCornerBushes,
  drawFoliage,
  drawLotuses,
  drawRipples,
  drawSugarPalms,
  drawTreeLine,
} from '../nature';

export function drawTempleTowers(): Scene {
  return {
    backdrop: [
      drawTreeLine(),
      drawBirds(
        [
          [112, 62],
          [130, 52],
          [140, 68],
        ],
        10,
      ),
    ],
    surface: 'pond',
    subject: [
      ...drawSugarPalms([
        [34, 190, 78],
        [58, 190, 58],
        [362, 190, 72],
      ]),
      ...drawTowers([[200, 152, 44, 112]]),
      ...drawTowers([
        [158, 156, 32, 82],
        [242, 156, 32, 82],
      ]),
      ...drawGallery([200, 170, 180, 24]),
      ...drawTowers([
        [116, 170, 28, 70],
        [284, 170, 28, 70],
      ]),
      ...drawGallery([200, 185, 280, 19]),
      ...drawTerraces([200, 192, 330, 9], 304, 2, 'darkStone'),
    ],
    foreground: [
      drawRipples(),
      ...drawLotuses([
        [30, 232],
        [340, 240],
      ]),
    ],
  };
}

export function drawTempleFaces(): Scene {
  return {
    backdrop: [drawTreeLine()],
    surface: 'grass',
    subject: [
      ...drawTowers(
        [
          [52, 196, 40, 78],
          [348, 196, 40, 84],
        ],
        'darkStone',
      ),
      ...drawTowers([
        [116, 200, 60, 124],
        [284, 200, 60, 130],
      ]),
      ...drawStoneFace([116, 144], 1.05),
      ...drawStoneFace([284, 141], 1.05),
      ...drawTowers([[200, 208, 98, 186]]),
      ...drawStoneFace([200, 122], 1.75),
      ...drawTerraces([200, 220, 360, 24], 330, 2, 'darkStone'),
    ],
    foreground: drawCornerBushes(),
  };
}

export function drawTempleJungle(): Scene {
  const thickRoots = [
    'M196 96C186 128 150 120 148 160S134 204 118 212',
    'M208 96C216 130 250 122 252 162S268 204 288 212',
  ];
  const thinRoots = [
    'M198 108C190 136 172 140 174 170S170 200 162 214',
    'M206 108C212 136 228 142 226 172S232 202 240 214',
    'M180 122C150 128 122 130 120 162S106 200 92 208',
    'M226 124C256 128 280 134 282 164S298 200 314 208',
    'M148 168q8 24 -4 46M252 170q-4 24 10 44',
  ];
  return {
    backdrop: [drawTreeLine(), fillPaths('haze', traceBars([200, 190, 340, 190], 6, 9), 0.7)],
    surface: 'grass',
    subject: [
      ...drawGallery([200, 204, 280, 76]),
      fillPaths('darkStone', [traceArch([200, 206, 66, 104])]),
      fillPaths('shadow', [traceBox([200, 206, 28, 48])]),
      strokePaths('shadow', 15, thickRoots, 0.25),
      strokePaths('bark', 11, thickRoots),
      strokePaths('bark', 5.5, [...thinRoots, 'M200 62Q180 44 150 34M206 58Q230 44 256 30']),
      fillPaths('bark', ['M176 126Q194 96 190 20H214Q210 96 228 126Q202 112 176 126Z']),
      ...drawFoliage([
        [40, 52, 170, 76],
        [360, 46, 170, 72],
        [146, 42, 140, 60],
        [256, 38, 140, 58],
      ]),
    ],
    foreground: [
      fillPaths('darkStone', [traceBox([96, 228, 34, 14]), traceBox([310, 230, 40, 15])]),
      fillPaths('stone', [
        traceBox([102, 215, 24, 11]),
        traceBox([302, 216, 26, 11]),
        traceBox([268, 236, 20, 10]),
      ]),
      ...drawCornerBushes(),
    ],
  };
}

export function drawTempleGate(): Scene {
  const guardians = listSpacedValues(0.6, 1.5, 4).flatMap((scale) =>
    [-1, 1].flatMap((direction) => {
      const [x, y] = [200 + direction * scale * 78, 170 + scale * 58];
      return [
        traceDome([x, y, 24 * scale, 22 * scale]),
        traceEllipse(x, y - 26 * scale, 6.5 * scale),
        traceSpire([x, y - 29 * scale, 14 * scale, 14 * scale]),
      ];
    }),
  );
  return {
    backdrop: [
      drawTreeLine(),
      ...drawFoliage([
        [60, 176, 150, 92],
        [344, 176, 150, 84],
      ]),
    ],
    surface: 'grass',
    subject: [
      fillPaths('darkStone', [traceBox([200, 192, 400, 34])]),
      ...drawTowers([
        [164, 150, 40, 92],
        [236, 150, 40, 92],
      ]),
      ...drawTowers([[200, 140, 60, 116]]),
      ...drawStoneFace([200, 90], 1.05),
      ...drawTerraces([200, 194, 140, 72], 108, 4),
      fillPaths('shadow', [traceArch([200, 194, 38, 76])]),
      fillPaths('lamp', [traceArch([200, 194, 22, 58])], 0.9),
    ],
    foreground: [
      drawCauseway(),
      strokePaths('stone', 7, ['M158 198L72 250M242 198L328 250']),
      fillPaths('darkStone', guardians),
    ],
  };
}

export function drawTemplePyramid(): Scene {
  return {
    backdrop: [
      drawTreeLine(),
      drawBirds(
        [
          [296, 84],
          [314, 94],
        ],
        10,
      ),
    ],
    surface: 'grass',
    subject: [
      drawCauseway(),
      ...drawSugarPalms([
        [30, 198, 70],
        [368, 200, 88],
      ]),
      ...drawTowers(
        [
          [166, 118, 24, 50],
          [234, 118, 24, 50],
          [200, 116, 36, 80],
        ],
        'brick',
      ),
      ...drawTerraces([200, 200, 290, 86], 110, 5),
      ...drawTowers(
        [
          [96, 184, 22, 42],
          [304, 184, 22, 42],
        ],
        'brick',
      ),
    ],
    foreground: drawCornerBushes(),
  };
}

export function drawTempleShrines(): Scene {
  return {
    backdrop: [drawTreeLine()],
    surface: 'pond',
    subject: [
      ...drawFoliage([
        [40, 192, 130, 84],
        [366, 192, 120, 70],
      ]),
      ...drawTowers(
        [
          [136, 174, 46, 90],
          [264, 174, 46, 90],
          [200, 174, 60, 124],
        ],
        'brick',
      ),
      strokePaths(
        'gold',
        1.6,
        [traceArch([200, 174, 26, 46]), traceArch([136, 174, 20, 34]), traceArch([264, 174, 20, 34])],
        0.8,
      ),
      ...drawTerraces([200, 192, 250, 20], 204, 3, 'brick'),
    ],
    foreground: [
      drawRipples(),
      ...drawLotuses([
        [44, 222],
        [104, 244],
        [312, 230],
      ]),
    ],
  };
}

function traceElephant(x: number): string {
  return `M${x} 198v-26q0 -18 20 -18h18q6 -6 14 -2q9 4 9 16v20q0 5 5 4v4q-11 2 -11 -8v-12q-3 3 -9 2v20h-10v-14h-24v14Z`;
}

export function drawTempleTerrace(): Scene {
  const elephantPositions = listSpacedValues(8, 328, 5);
  return {
    backdrop: drawFoliage([
      [50, 146, 150, 76],
      [350, 146, 140, 62],
    ]),
    surface: 'grass',
    subject: [
      ...drawTowers(
        [
          [160, 134, 28, 58],
          [240, 134, 28, 58],
          [200, 134, 38, 86],
        ],
        'brick',
      ),
      fillPaths('darkStone', [traceBox([200, 208, 400, 70])]),
      fillPaths('stone', [
        traceBox([200, 142, 400, 9]),
        traceBox([200, 210, 400, 11]),
        traceBox([200, 124, 400, 4]),
        ...traceBars([200, 134, 380, 12], 14, 5),
        ...elephantPositions.map(traceElephant),
      ]),
      strokePaths(
        'shadow',
        1.5,
        elephantPositions.map((x) => `M${x + 43} 157q-12 2 -8 13q4 7 10 -1M${x + 53} 162h0.5`),
        0.55,
      ),
    ],
    foreground: drawCornerBushes(),
  };
}
