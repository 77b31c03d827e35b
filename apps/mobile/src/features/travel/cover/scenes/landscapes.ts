import { drawHall, drawRoof } from '../buildings';
import {
  type Box,
  fillPaths,
  type Point,
  type Scene,
  listSpacedValues,
  strokePaths,
  traceArch,
  traceBars,
  traceBox,
  traceDome,
  traceEllipse,
  traceHill,
  traceSpire,
  traceTrapezoid,
} from '../geometry';
import {
  drawBirds,
  drawBoat,
  drawCauseway,
  drawCoconutPalm,
  drawCornerBushes,
  drawFoliage,
  drawMistBands,
  drawRipples,
  drawSugarPalms,
  drawTreeLine,
} from '../nature';

export function drawBeach(): Scene {
  const shoreline = 'M0 236Q90 240 180 222T400 204';
  return {
    backdrop: [fillPaths('haze', [traceHill([40, 190, 150, 18]), traceHill([210, 190, 120, 13])])],
    surface: 'sea',
    subject: [
      drawRipples(),
      strokePaths('foam', 9, [shoreline], 0.7),
      fillPaths('sand', [`${shoreline}V260H0Z`]),
    ],
    foreground: [
      fillPaths('wall', ['M168 190V158L188 190ZM165 190H153L165 166Z']),
      fillPaths('roof', [traceTrapezoid([170, 198, 26, 6], 40)]),
      strokePaths('wood', 2.4, ['M246 238v-42M256 238h28l10 -12']),
      fillPaths('gold', [traceTrapezoid([246, 202, 66, 20], 2)]),
      ...drawCoconutPalm([372, 236, 104], 8),
      ...drawCoconutPalm([346, 244, 158], -46),
    ],
  };
}

export function drawIsland(): Scene {
  return {
    backdrop: [
      fillPaths('haze', [traceHill([350, 190, 200, 34])]),
      drawBirds(
        [
          [196, 70],
          [214, 60],
        ],
        11,
      ),
    ],
    surface: 'sea',
    subject: [
      fillPaths('foam', [traceEllipse(190, 202, 186, 22)], 0.35),
      fillPaths('sand', [traceEllipse(186, 196, 156, 13)]),
      fillPaths('darkLeaf', [traceHill([226, 192, 210, 66])]),
      fillPaths('leaf', [traceHill([150, 193, 210, 48])]),
      fillPaths('wood', [
        traceBox([222, 194, 26, 15]),
        traceBox([292, 201, 110, 3]),
        ...traceBars([296, 210, 92, 10], 6, 2),
      ]),
      fillPaths('gold', [traceTrapezoid([222, 180, 42, 17], 8)]),
      fillPaths('lamp', [traceBox([222, 194, 7, 11])]),
      ...drawCoconutPalm([104, 200, 104], -22),
      ...drawCoconutPalm([124, 202, 76], 20),
    ],
    foreground: [drawRipples(), ...drawBoat([244, 236])],
  };
}

export function drawMountain(): Scene {
  return {
    backdrop: [fillPaths('haze', [traceHill([60, 190, 300, 84]), traceHill([350, 190, 280, 112])])],
    surface: 'haze',
    subject: [
      fillPaths('leaf', ['M70 260Q130 190 150 128Q156 108 184 106H262Q320 112 400 176V260Z']),
      fillPaths('darkStone', ['M96 226Q134 176 150 128Q154 112 172 108L166 146L150 168L146 204Z'], 0.85),
      fillPaths('brick', [traceBox([226, 108, 48, 22]), traceBox([198, 108, 17, 46])]),
      fillPaths('wood', [traceTrapezoid([229, 87, 48, 11], 38), traceTrapezoid([198, 63, 21, 12], 0)]),
      fillPaths('shadow', [traceArch([198, 80, 6, 12]), ...traceBars([228, 103, 26, 10], 3, 4)], 0.7),
      strokePaths('sand', 4, ['M236 110q60 16 10 30t22 30t-20 40']),
      drawMistBands([
        [70, 160, 120, 13],
        [112, 172, 110, 13],
        [356, 140, 90, 12],
      ]),
    ],
    foreground: [
      fillPaths('darkLeaf', [traceHill([40, 262, 380, 64]), traceHill([320, 262, 440, 70])]),
      drawMistBands([[230, 226, 130, 11]]),
    ],
  };
}

export function drawWaterfall(): Scene {
  return {
    backdrop: [fillPaths('haze', [traceHill([200, 190, 620, 122])])],
    surface: 'sea',
    subject: [
      fillPaths('darkStone', [traceTrapezoid([200, 196, 380, 108], 280)]),
      fillPaths('stone', [traceTrapezoid([200, 198, 300, 52], 250)]),
      strokePaths('shadow', 1.6, ['M84 112h48M270 108h44M96 130h40M262 128h56M84 168h40M284 174h36'], 0.25),
      fillPaths(
        'foam',
        [traceTrapezoid([200, 148, 88, 61], 76), traceTrapezoid([200, 200, 144, 55], 126)],
        0.95,
      ),
      strokePaths(
        'sea',
        2.4,
        ['M174 92v34M192 100v40M210 90v30M226 104v34M148 154v30M172 162v30M200 152v28M226 160v32M250 152v28'],
        0.4,
      ),
      fillPaths(
        'foam',
        listSpacedValues(128, 272, 7).map((x) => traceEllipse(x, 200, 17, 9)),
      ),
      ...drawFoliage([
        [92, 102, 140, 56],
        [310, 102, 140, 50],
        [14, 200, 110, 130],
        [390, 200, 110, 124],
      ]),
    ],
    foreground: [
      drawRipples(),
      fillPaths('darkStone', [traceDome([96, 240, 48, 16]), traceDome([318, 234, 36, 12])]),
      ...drawCornerBushes(),
    ],
  };
}

export function drawCave(): Scene {
  const bats = listSpacedValues(0, 1, 46).map((progress, index): Point => [
    236 - progress * 220,
    138 - progress * 96 + Math.sin(progress * 7) * 12 + Math.sin(index * 2.4) * (4 + progress * 16),
  ]);
  return {
    backdrop: [drawTreeLine()],
    surface: 'grass',
    subject: [
      fillPaths('gold', [traceDome([282, 66, 26, 16]), traceSpire([282, 54, 16, 34])]),
      fillPaths('stone', ['M166 200L186 130L208 112L220 78L256 62H310L342 88L356 128L388 150L400 200Z']),
      fillPaths('shadow', ['M310 62L342 88L356 128L388 150L400 200H322L330 140L312 108Z'], 0.22),
      fillPaths('shadow', ['M222 200L226 148L240 122L248 134L254 114L264 132L272 118L290 152L296 200Z'], 0.9),
      ...drawFoliage([
        [232, 84, 54, 26],
        [326, 90, 56, 30],
        [182, 204, 76, 40],
        [356, 206, 120, 52],
      ]),
      ...drawSugarPalms([
        [36, 198, 58],
        [62, 196, 42],
      ]),
    ],
    foreground: [drawBirds(bats, 7), ...drawCornerBushes()],
  };
}

export function drawFarm(): Scene {
  const vineRows = [0.5, 0.75, 1.1].flatMap((scale) => {
    const vines = [-170, -124, -78, 78, 124, 170].map((offset): Box => [
      200 + offset * (0.3 + scale * 0.7),
      160 + scale * 84,
      26 * scale,
      88 * scale,
    ]);
    const berries = vines.flatMap(([x, y, width, height]) =>
      [0.25, 0.45, 0.65].map((ratio, index) =>
        traceEllipse(
          x + width * (index % 2 === 0 ? 0.18 : -0.18),
          y - height * ratio,
          1.8 * scale,
          4 * scale,
        ),
      ),
    );
    return [
      fillPaths(
        'wood',
        vines.map(([x, y, , height]) => traceBox([x, y + 4, 3 * scale, height + 12])),
      ),
      fillPaths(scale === 0.75 ? 'leaf' : 'darkLeaf', vines.map(traceArch)),
      fillPaths('roof', berries),
    ];
  });
  return {
    backdrop: [fillPaths('haze', [traceHill([90, 190, 340, 104]), traceHill([310, 190, 340, 84])])],
    surface: 'grass',
    subject: [
      drawCauseway('brick'),
      ...drawHall([200, 192, 66, 28], 'wood'),
      ...drawRoof([200, 165, 86, 24]),
    ],
    foreground: vineRows,
  };
}

export function drawRailway(): Scene {
  const sleepers = [194, 200, 208, 218, 231, 247].map((y) =>
    traceBox([200, y + 3, 22 + (y - 190) * 1.7, 1 + (y - 190) / 14]),
  );
  return {
    backdrop: [fillPaths('haze', [traceHill([310, 190, 260, 62])], 0.6), drawTreeLine()],
    surface: 'grass',
    subject: [
      fillPaths('gold', ['M0 200H170L150 216H0ZM250 216H400V238H278Z'], 0.7),
      ...drawSugarPalms([
        [48, 204, 112],
        [84, 196, 70],
        [318, 198, 84],
        [356, 206, 122],
      ]),
      fillPaths('sand', [traceTrapezoid([200, 260, 180, 70], 30)]),
      fillPaths('wood', sleepers),
      strokePaths('shadow', 3, ['M194 191L150 260M206 191L250 260'], 0.8),
    ],
    foreground: [
      fillPaths('shadow', traceBars([200, 230, 60, 14], 2, 8)),
      fillPaths('bark', [traceTrapezoid([200, 218, 112, 14], 88)]),
      strokePaths('wood', 2.4, ['M144 219h112M157 204v-20h86v20']),
      fillPaths('canvas', [traceDome([181, 212, 32, 38])]),
      fillPaths('roof', [traceDome([219, 212, 30, 35])]),
      fillPaths('shadow', [traceEllipse(181, 169, 8), traceEllipse(219, 172, 8)]),
      fillPaths('wall', [
        traceEllipse(181, 166, 16, 3),
        traceDome([181, 166, 17, 10]),
        traceEllipse(219, 169, 16, 3),
        traceDome([219, 169, 17, 10]),
      ]),
    ],
  };
}
