import { drawCityBlocks, drawHall, drawRoof } from '../buildings';
import {
  fillPaths,
  type Layer,
  type Scene,
  listSpacedValues,
  strokePaths,
  traceBars,
  traceBox,
  traceDome,
  traceEllipse,
  traceSpire,
  traceTrapezoid,
} from '../geometry';
import { drawBoat, drawRipples, drawSugarPalms, drawTreeLine } from '../nature';
import type { Material } from '../palette';

function drawStall(x: number, awning: Material, goods: Material): Layer[] {
  const scallops = listSpacedValues(x - 48, x + 48, 7).map((scallopX) => traceEllipse(scallopX, 146, 8, 7));
  const stripes = [-32, 0, 32].map(
    (offset) =>
      `M${x + offset - 8} 146L${x + offset * 0.7 - 5} 116h10L${x + offset + 8} 146a8 7 0 0 1 -16 0Z`,
  );
  return [
    fillPaths('lamp', [traceBox([x, 190, 92, 46])], 0.85),
    fillPaths(
      goods,
      [-28, 0, 28].map((offset) => traceDome([x + offset, 187, 24, 13])),
    ),
    fillPaths(awning, traceBars([x, 168, 60, 18], 4, 9), 0.7),
    fillPaths('wood', [traceBox([x, 214, 100, 28]), ...traceBars([x, 190, 94, 46], 2, 4)]),
    strokePaths('shadow', 1, [`M${x - 49} 195h98M${x - 49} 204h98`], 0.3),
    fillPaths(awning, [traceTrapezoid([x, 146, 112, 30], 78), ...scallops]),
    fillPaths('wall', stripes),
    fillPaths('lamp', [traceEllipse(x, 228, 54, 7)], 0.22),
  ];
}

export function drawMarket(): Scene {
  // The lanterns hang from the parabola of the wire.
  const traceLanterns = (radius: number): string[] =>
    listSpacedValues(24, 376, 9).map((x) => traceEllipse(x, 92 - (x - 200) ** 2 / 1000, radius));
  return {
    backdrop: drawCityBlocks(
      [
        [30, 190, 60, 92],
        [136, 190, 54, 80],
        [266, 190, 58, 86],
        [372, 190, 56, 98],
      ],
      'haze',
    ),
    surface: 'pavement',
    subject: [
      ...drawStall(78, 'canvas', 'roof'),
      ...drawStall(200, 'roof', 'leaf'),
      ...drawStall(322, 'darkLeaf', 'blossom'),
    ],
    foreground: [
      strokePaths('shadow', 1, ['M0 46Q200 126 400 46'], 0.6),
      fillPaths('lamp', traceLanterns(12), 0.25),
      fillPaths('roof', traceLanterns(7)),
      fillPaths('lamp', traceLanterns(4)),
    ],
  };
}

export function drawRiverside(): Scene {
  return {
    backdrop: [drawTreeLine()],
    surface: 'pond',
    subject: [
      ...drawCityBlocks(
        [
          [250, 186, 30, 96],
          [330, 186, 34, 84],
          [388, 186, 30, 104],
        ],
        'haze',
      ),
      ...drawCityBlocks(
        [
          [286, 186, 34, 124],
          [358, 186, 36, 58],
        ],
        'canvas',
      ),
      fillPaths('gold', [traceSpire([184, 136, 26, 56])]),
      ...drawRoof([184, 148, 66, 14], 'gold'),
      ...drawHall([184, 186, 80, 26]),
      ...drawRoof([184, 162, 100, 14]),
      ...drawSugarPalms([
        [22, 186, 62],
        [54, 186, 74],
        [84, 186, 52],
      ]),
      fillPaths('darkStone', [traceBox([200, 192, 400, 8])]),
    ],
    foreground: [drawRipples('lamp'), ...drawBoat([120, 228])],
  };
}
