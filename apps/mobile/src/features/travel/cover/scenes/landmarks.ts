import { drawCityBlocks, drawGable, drawHall, drawRoof, drawTerraces, drawTowers } from '../buildings';
import {
  fillPaths,
  type Layer,
  type Scene,
  strokePaths,
  traceArch,
  traceBars,
  traceBox,
  traceDome,
  traceEllipse,
  traceHill,
  traceSpire,
  traceTrapezoid,
  type Box,
} from '../geometry';
import {
  drawBirds,
  drawCauseway,
  drawCoconutPalm,
  drawCornerBushes,
  drawFoliage,
  drawLotuses,
  drawSugarPalms,
  drawTreeLine,
} from '../nature';

export function drawPalace(): Scene {
  return {
    backdrop: [drawTreeLine()],
    surface: 'grass',
    subject: [
      drawCauseway(),
      ...drawSugarPalms([
        [28, 196, 72],
        [374, 196, 66],
      ]),
      fillPaths('gold', [
        traceSpire([200, 104, 50, 88]),
        traceSpire([122, 134, 26, 58]),
        traceSpire([278, 134, 26, 58]),
      ]),
      strokePaths('roof', 1.2, ['M187 94h26M192 85h16M195 75h10M197 65h6'], 0.7),
      ...drawRoof([200, 126, 136, 24], 'gold'),
      ...drawRoof([200, 142, 216, 20]),
      ...drawHall([200, 188, 264, 32]),
      ...drawRoof([200, 157, 288, 17], 'gold'),
      ...drawGable([200, 156, 72, 44], 'roof'),
      ...drawTerraces([200, 198, 304, 12], 284, 2, 'wall'),
    ],
    foreground: drawFoliage([
      [140, 216, 34, 18],
      [260, 216, 34, 18],
      [104, 248, 52, 28],
      [296, 248, 52, 28],
    ]),
  };
}

function drawBellStupa([x, y, width, height]: Box): Layer[] {
  const bellY = y - height * 0.24;
  const rings = [0.48, 0.55, 0.62].map((ratio, index) =>
    traceBox([x, y - height * ratio, width * (0.24 - index * 0.07), 1.4]),
  );
  return [
    fillPaths('wall', [
      traceDome([x, bellY + 1, width * 0.56, height * 0.24]),
      traceSpire([x, y - height * 0.4, width * 0.44, height * 0.6]),
    ]),
    fillPaths('shadow', rings, 0.25),
    ...drawTerraces([x, y, width, height * 0.24], width * 0.64, 3, 'wall'),
  ];
}

export function drawPagoda(): Scene {
  return {
    backdrop: [
      drawTreeLine(),
      ...drawFoliage([
        [20, 192, 110, 70],
        [384, 192, 110, 76],
      ]),
    ],
    surface: 'pavement',
    subject: [
      ...drawBellStupa([76, 200, 56, 100]),
      ...drawBellStupa([324, 200, 56, 100]),
      fillPaths('gold', [traceSpire([200, 84, 30, 64])]),
      ...drawRoof([200, 124, 132, 28]),
      ...drawHall([200, 192, 148, 46]),
      ...drawRoof([200, 148, 180, 24]),
      ...drawGable([200, 126, 84, 58], 'darkLeaf'),
      ...drawGable([200, 148, 84, 52], 'roof'),
      ...drawTerraces([200, 204, 190, 14], 168, 2, 'wall'),
    ],
    foreground: drawCornerBushes(),
  };
}

export function drawStupa(): Scene {
  return {
    backdrop: [
      drawTreeLine(),
      drawBirds(
        [
          [268, 56],
          [286, 66],
          [292, 48],
        ],
        10,
      ),
    ],
    surface: 'grass',
    subject: [
      ...drawFoliage([
        [112, 182, 120, 84],
        [290, 182, 120, 78],
      ]),
      fillPaths('grass', [traceHill([200, 192, 460, 38])]),
      ...drawBellStupa([200, 164, 100, 144]),
      drawCauseway(),
      ...drawTerraces([200, 200, 60, 37], 36, 4, 'brick'),
    ],
    foreground: drawCornerBushes(),
  };
}

export function drawMuseum(): Scene {
  return {
    backdrop: [drawTreeLine()],
    surface: 'pond',
    subject: [
      fillPaths('brick', [traceSpire([200, 96, 34, 62])]),
      ...drawRoof([200, 122, 150, 28], 'wood'),
      ...drawHall([200, 186, 290, 38], 'brick'),
      ...drawRoof([200, 150, 320, 30], 'wood'),
      ...drawGable([200, 150, 88, 62], 'roof'),
      ...drawGable([102, 150, 48, 36], 'roof'),
      ...drawGable([298, 150, 48, 36], 'roof'),
      ...drawTerraces([200, 193, 330, 9], 310, 2, 'brick'),
      ...drawFoliage([
        [14, 196, 90, 50],
        [388, 196, 90, 50],
      ]),
    ],
    foreground: drawLotuses([
      [52, 230],
      [300, 240],
      [350, 218],
    ]),
  };
}

export function drawMemorial(): Scene {
  const blossoms = [36, 58, 80, 322, 344, 366].map((x, index) =>
    traceEllipse(x, index % 2 === 0 ? 152 : 136, 3),
  );
  return {
    backdrop: [
      drawTreeLine(),
      drawBirds(
        [
          [212, 62],
          [238, 48],
          [256, 68],
        ],
        14,
      ),
    ],
    surface: 'grass',
    subject: [
      drawCauseway('pavement'),
      fillPaths('wall', [traceBox([200, 192, 250, 84])]),
      fillPaths('darkStone', [traceTrapezoid([200, 109, 266, 10], 246)]),
      fillPaths(
        'shadow',
        [132, 158, 184].flatMap((y) => traceBars([200, y, 216, 15], 9, 20)),
        0.42,
      ),
      fillPaths('pavement', [traceTrapezoid([200, 212, 34, 52], 18), traceSpire([200, 161, 26, 34])]),
      ...drawTerraces([200, 222, 72, 12], 54, 2, 'darkStone'),
    ],
    foreground: [
      strokePaths('wood', 5, ['M58 216v-50M58 192l-16 -26M344 216v-50M344 192l16 -26']),
      ...drawFoliage([
        [58, 174, 96, 56],
        [344, 174, 96, 56],
      ]),
      fillPaths('foam', blossoms),
    ],
  };
}

function drawRoundabout(centerpiece: Layer[]): Scene {
  return {
    backdrop: [
      ...drawCityBlocks(
        [
          [38, 190, 36, 84],
          [84, 190, 32, 58],
          [322, 190, 34, 66],
          [366, 190, 38, 96],
        ],
        'haze',
      ),
      ...drawFoliage([
        [56, 194, 120, 30],
        [344, 194, 120, 30],
      ]),
    ],
    surface: 'darkStone',
    subject: [
      fillPaths('wall', [traceEllipse(200, 209, 146, 20)]),
      fillPaths('grass', [traceEllipse(200, 207, 138, 17)]),
      ...centerpiece,
    ],
    foreground: [
      strokePaths('lamp', 2, ['M10 220q40 22 130 25M250 246q90 -4 140 -28M60 250q30 6 60 7'], 0.7),
    ],
  };
}

export function drawMonument(): Scene {
  return drawRoundabout([
    ...drawTowers([[200, 192, 78, 160]], 'brick'),
    fillPaths('lamp', [traceArch([200, 192, 26, 48])]),
    ...drawTerraces([200, 210, 150, 20], 98, 3, 'brick'),
    strokePaths(
      'foam',
      1.6,
      ['M100 206q-2 -34 -16 -6M100 206q2 -34 16 -6M300 206q-2 -34 -16 -6M300 206q2 -34 16 -6'],
      0.9,
    ),
  ]);
}

export function drawStatue(): Scene {
  const body =
    'M158 172V122L190 106Q200 120 232 120Q254 122 254 146V172H234L238 154Q230 152 226 146Q206 150 190 146V172H175V150L172 172Z';
  const head = 'M168 78Q150 74 144 86L132 90V100L144 103L135 108Q146 118 166 110Z';
  return drawRoundabout([
    strokePaths('gold', 5, ['M250 132q22 -4 14 -24t8 -22']),
    fillPaths('gold', [body]),
    fillPaths('roof', [traceEllipse(172, 100, 25, 32), traceEllipse(274, 85, 6)], 0.9),
    fillPaths('gold', [head]),
    strokePaths('gold', 2, ['M176 78q10 8 8 18M176 100q8 8 4 18M162 118q6 4 6 10']),
    fillPaths('shadow', [traceEllipse(151, 89, 2)]),
    ...drawTerraces([200, 210, 180, 38], 132, 3, 'brick'),
  ]);
}

export function drawStadium(): Scene {
  return {
    backdrop: [drawTreeLine()],
    surface: 'brick',
    subject: [
      strokePaths('darkStone', 3, ['M52 180V80M348 180V80']),
      fillPaths('lamp', [traceEllipse(52, 74, 26), traceEllipse(348, 74, 26)], 0.2),
      fillPaths(
        'lamp',
        [72, 81].flatMap((y) => [...traceBars([52, y, 18, 6], 3, 7), ...traceBars([348, y, 18, 6], 3, 7)]),
      ),
      fillPaths('darkStone', traceBars([200, 150, 170, 36], 8, 4)),
      fillPaths('wall', [traceTrapezoid([200, 116, 200, 12], 236)]),
      ...drawTerraces([200, 192, 420, 48], 250, 5, 'pavement'),
    ],
    foreground: [
      fillPaths('grass', [traceEllipse(200, 242, 170, 32)]),
      strokePaths(
        'foam',
        1.2,
        [
          traceEllipse(200, 242, 192, 39),
          traceEllipse(200, 242, 216, 46),
          traceEllipse(200, 240, 40, 10),
          'M200 210v50',
        ],
        0.8,
      ),
    ],
  };
}

export function drawMarketHall(): Scene {
  const domeWindows = [
    ...traceBars([200, 136, 112, 12], 11, 5),
    ...traceBars([200, 114, 88, 9], 9, 5),
    ...traceBars([200, 96, 56, 7], 7, 4),
  ];
  return {
    backdrop: [drawTreeLine()],
    surface: 'pavement',
    subject: [
      fillPaths('gold', [traceDome([200, 142, 148, 74]), traceDome([200, 72, 26, 12])]),
      fillPaths('shadow', domeWindows, 0.4),
      strokePaths('wall', 3, ['M126 141h148M130 119h140M140 100h120M156 84h88']),
      ...drawHall([200, 194, 350, 36], 'gold'),
      ...drawHall([200, 196, 150, 54], 'gold'),
      fillPaths('wall', [traceArch([200, 196, 46, 70])]),
      fillPaths('shadow', [traceArch([200, 196, 24, 36]), traceEllipse(200, 148, 6)], 0.65),
      ...drawCoconutPalm([18, 204, 84], 10),
    ],
    foreground: [
      strokePaths('wood', 2, ['M64 240v-26M128 230v-22M276 230v-22M340 240v-26']),
      fillPaths('roof', [traceDome([64, 216, 60, 17]), traceDome([276, 210, 46, 13])]),
      fillPaths('canvas', [traceDome([128, 210, 46, 13]), traceDome([340, 216, 60, 17])]),
    ],
  };
}
