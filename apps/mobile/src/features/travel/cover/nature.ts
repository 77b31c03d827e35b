import {
  type Box,
  fillPaths,
  HORIZON_Y,
  type Layer,
  type Point,
  SCENE_WIDTH,
  listSpacedValues,
  strokePaths,
  traceBox,
  traceDome,
  traceEllipse,
  tracePolygon,
  traceTrapezoid,
} from './geometry';
import type { Material } from './palette';

type Plant = [x: number, baseY: number, height: number];

export function drawTreeLine(): Layer {
  const crownHeights = [30, 42, 26, 36, 22];
  const crowns = listSpacedValues(0, SCENE_WIDTH, 13).map((x, index) =>
    traceDome([x, HORIZON_Y, 58, crownHeights[index % crownHeights.length] ?? 0]),
  );
  return fillPaths('haze', crowns);
}

/** Rounded masses of leaves: bushes on the ground, or the crown of a tree. */
export function drawFoliage(boxes: Box[]): Layer[] {
  const traceClumps = (scale: number, highlightOffset: number): string[] =>
    boxes.flatMap(([x, y, width, height]) => [
      traceEllipse(
        x - width * 0.28 - highlightOffset,
        y - height * 0.32 - highlightOffset,
        width * 0.24 * scale,
        height * 0.34 * scale,
      ),
      traceEllipse(
        x - highlightOffset,
        y - height * 0.52 - highlightOffset,
        width * 0.3 * scale,
        height * 0.5 * scale,
      ),
      traceEllipse(
        x + width * 0.28 - highlightOffset,
        y - height * 0.3 - highlightOffset,
        width * 0.24 * scale,
        height * 0.32 * scale,
      ),
    ]);
  return [fillPaths('darkLeaf', traceClumps(1, 0)), fillPaths('leaf', traceClumps(0.74, 3), 0.8)];
}

/** The round-crowned palm of the Cambodian countryside. */
export function drawSugarPalms(palms: Plant[]): Layer[] {
  const traceCrowns = (radiusRatio: number): string[] =>
    palms.map(([x, y, height]) =>
      tracePolygon(
        listSpacedValues(0, Math.PI * 2, 41).map((angle, index) => {
          const radius = height * radiusRatio * (index % 2 === 0 ? 1 : 0.62);
          return [x + Math.cos(angle) * radius, y - height + Math.sin(angle) * radius];
        }),
      ),
    );
  const trunks = palms.map(([x, y, height]) => traceTrapezoid([x, y, height * 0.05, height], height * 0.03));
  return [
    fillPaths('wood', trunks),
    fillPaths('darkLeaf', traceCrowns(0.21)),
    fillPaths('leaf', traceCrowns(0.12), 0.6),
  ];
}

/** `crownOffsetX` is the horizontal distance from the foot of the trunk to the crown. */
export function drawCoconutPalm([x, y, height]: Plant, crownOffsetX: number): Layer[] {
  const crown = `${x + crownOffsetX} ${y - height}`;
  const traceFronds = (tips: Point[]): string[] =>
    tips.map(([ratioX, ratioY]) => {
      const [tipX, tipY] = [ratioX * height, ratioY * height];
      const upperEdge = `q${tipX * 0.6} ${tipY / 2 - height * 0.22} ${tipX} ${tipY}`;
      return `M${crown}${upperEdge}q${-tipX * 0.45} ${-tipY / 2 - height * 0.05} ${-tipX} ${-tipY}Z`;
    });
  return [
    strokePaths('wood', height * 0.055, [`M${x} ${y}Q${x} ${y - height * 0.55} ${crown}`]),
    fillPaths(
      'darkLeaf',
      traceFronds([
        [-0.44, 0.04],
        [0.46, 0.06],
        [-0.22, 0.28],
        [0.22, 0.3],
        [0.16, -0.24],
      ]),
    ),
    fillPaths(
      'leaf',
      traceFronds([
        [-0.32, -0.17],
        [0.38, -0.12],
        [-0.37, 0.2],
        [0.37, 0.22],
      ]),
    ),
  ];
}

export function drawLotuses(points: Point[]): Layer[] {
  const leaves = points.flatMap(([x, y]) => [
    traceEllipse(x, y, 15, 3.6),
    traceEllipse(x + 22, y + 6, 10, 2.6),
  ]);
  const blossoms = points.map(([x, y]) => `M${x} ${y}q-8 -1 -8 -9l5 3l3 -7l3 7l5 -3q0 8 -8 9Z`);
  return [fillPaths('darkLeaf', leaves), fillPaths('blossom', blossoms)];
}

export function drawRipples(material: Material = 'foam'): Layer {
  return strokePaths(
    material,
    1.4,
    ['M70 204h46M92 212h52M60 222h34M232 208h38M286 220h48M168 234h56M252 244h30'],
    0.4,
  );
}

/** A long-tail boat with a canopy. */
export function drawBoat([x, y]: Point): Layer[] {
  return [
    fillPaths('shadow', [traceEllipse(x, y + 2, 26, 2.4)], 0.18),
    strokePaths('wood', 1.4, [`M${x - 10} ${y - 5}v-12M${x + 10} ${y - 5}v-12`]),
    fillPaths('wall', [traceDome([x, y - 16, 30, 5])]),
    fillPaths('roof', [`M${x - 28} ${y - 9}q30 6 62 -5q-6 14 -18 15h-34q-7 -2 -10 -10Z`]),
  ];
}

export function drawBirds(points: Point[], wingSpan: number): Layer {
  const wingLength = wingSpan / 2;
  const birds = points.map(
    ([x, y]) =>
      `M${x - wingLength} ${y}q${wingLength * 0.6} ${-wingLength * 0.4} ${wingLength} ${wingLength * 0.4}q${wingLength * 0.4} ${-wingLength * 0.8} ${wingLength} ${-wingLength * 0.4}`,
  );
  return strokePaths('shadow', 1.2, birds, 0.75);
}

/** A path that widens from the horizon to the bottom edge. */
export function drawCauseway(material: Material = 'sand'): Layer {
  return fillPaths(material, [traceTrapezoid([200, 260, 130, 70], 28)], 0.9);
}

export function drawMistBands(boxes: Box[]): Layer {
  const bands = boxes.flatMap(([x, y, width, height]) => [
    traceBox([x, y, width, height]),
    traceEllipse(x - width / 2, y - height / 2, height / 2),
    traceEllipse(x + width / 2, y - height / 2, height / 2),
  ]);
  return fillPaths('foam', bands, 0.6);
}

export function drawCornerBushes(): Layer[] {
  return drawFoliage([
    [22, 272, 130, 54],
    [384, 274, 120, 48],
  ]);
}
