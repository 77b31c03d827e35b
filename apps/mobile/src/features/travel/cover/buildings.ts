import {
  type Box,
  fillPaths,
  type Layer,
  type Point,
  listSpacedValues,
  strokePaths,
  traceArch,
  traceBars,
  traceBox,
  traceEllipse,
  tracePolygon,
  traceTrapezoid,
} from './geometry';
import type { Material } from './palette';

/** The tiers of a lotus-bud tower, as fractions of its width and height. */
const TOWER_TIERS: Point[] = [
  [1, 0.34],
  [0.98, 0.48],
  [0.88, 0.61],
  [0.72, 0.73],
  [0.52, 0.83],
  [0.3, 0.91],
];

/** One side of a tower from its base to its tip; `direction` is -1 for the left side and 1 for the right. */
function listTowerEdge([x, y, width, height]: Box, direction: number): Point[] {
  const edgeOffsetX = (direction * width) / 2;
  const notches = TOWER_TIERS.flatMap(([widthRatio, heightRatio]): Point[] => [
    [x + edgeOffsetX * widthRatio * 0.92, y - height * (heightRatio - 0.03)],
    [x + edgeOffsetX * widthRatio * 1.08, y - height * (heightRatio + 0.035)],
    [x + edgeOffsetX * widthRatio * 0.88, y - height * (heightRatio + 0.02)],
  ]);
  return [[x + edgeOffsetX * 0.92, y], ...notches, [x, y - height]];
}

export function drawTowers(boxes: Box[], material: Material = 'stone'): Layer[] {
  const outlines = boxes.map((box) =>
    tracePolygon([...listTowerEdge(box, -1), ...listTowerEdge(box, 1).reverse()]),
  );
  const shadedSides = boxes.map((box) =>
    tracePolygon([...listTowerEdge(box, 1), [box[0] + box[2] * 0.2, box[1]]]),
  );
  const cornices = boxes.flatMap(([x, y, width, height]) =>
    TOWER_TIERS.map(([widthRatio, heightRatio]) =>
      traceBox([x, y - height * heightRatio, width * widthRatio * 0.94, 1.3]),
    ),
  );
  const doors = boxes.map(([x, y, width, height]) => traceArch([x, y, width * 0.24, height * 0.24]));
  return [
    fillPaths(material, outlines),
    fillPaths('shadow', shadedSides, 0.2),
    fillPaths('shadow', cornices, 0.28),
    fillPaths('shadow', doors, 0.75),
  ];
}

/** A stepped platform that narrows to `topWidth`, with a central staircase. */
export function drawTerraces(
  box: Box,
  topWidth: number,
  stepCount: number,
  material: Material = 'stone',
): Layer[] {
  const [x, y, width, height] = box;
  const stepHeight = height / stepCount;
  const steps = listSpacedValues(width, topWidth, stepCount).map((stepWidth, index): Box => [
    x,
    y - index * stepHeight,
    stepWidth,
    stepHeight + 0.5,
  ]);
  const ledges = steps.map(([, stepY, stepWidth]) =>
    traceBox([x, stepY - stepHeight * 0.5, stepWidth, stepHeight * 0.25]),
  );
  const treads = listSpacedValues(y - 1, y - height + 1, Math.ceil(height / 4)).map(
    (treadY) => `M${x - 7} ${treadY}h14`,
  );
  return [
    fillPaths(material, steps.map(traceBox)),
    fillPaths('shadow', [...ledges, traceTrapezoid([x, y, 26, height], 18)], 0.24),
    strokePaths(material, 1.4, treads),
  ];
}

/** A colonnade under a vaulted stone roof. */
export function drawGallery([x, y, width, height]: Box): Layer[] {
  return [
    fillPaths('stone', [traceBox([x, y, width, height * 0.7])]),
    fillPaths('darkStone', [traceTrapezoid([x, y - height * 0.66, width + 5, height * 0.34], width - 7)]),
    fillPaths(
      'shadow',
      traceBars([x, y - height * 0.12, width - 14, height * 0.42], Math.round(width / 10), 3.6),
      0.6,
    ),
  ];
}

/** A serene face, 40 units wide at a `scale` of 1, centred on the point. */
export function drawStoneFace([x, y]: Point, scale: number): Layer[] {
  const formatPoint = (offsetX: number, offsetY: number): string =>
    `${x + offsetX * scale} ${y + offsetY * scale}`;
  const traceCurve = (centerX: number, curveY: number, halfWidth: number, controlOffsetY: number): string =>
    `M${formatPoint(centerX - halfWidth, curveY)}Q${formatPoint(centerX, curveY + controlOffsetY)} ${formatPoint(centerX + halfWidth, curveY)}`;
  const brows = [traceCurve(-8, -8, 6.5, -4), traceCurve(8, -8, 6.5, -4)];
  const eyes = [traceCurve(-8, -3, 4.5, 3.5), traceCurve(8, -3, 4.5, 3.5)];
  const noseAndMouth = [traceCurve(0, 5, 4, 3), traceCurve(0, 10, 9, 6), traceCurve(0, 15.5, 4, 2)];
  const ears = [-20, 20].map((offsetX) =>
    traceEllipse(x + offsetX * scale, y + 3 * scale, 3 * scale, 13 * scale),
  );
  return [
    fillPaths('shadow', [traceEllipse(x, y + 3 * scale, 21 * scale, 22 * scale), ...ears], 0.32),
    fillPaths('stone', [traceEllipse(x, y, 19 * scale, 21 * scale)]),
    fillPaths('darkStone', [traceTrapezoid([x, y - 14 * scale, 38 * scale, 8 * scale], 42 * scale)]),
    strokePaths('shadow', 1.4 * scale, [...brows, ...eyes, ...noseAndMouth], 0.65),
  ];
}

/** A tiled Khmer roof with gilded eaves and a horn at each corner. */
export function drawRoof([x, y, width, height]: Box, material: Material = 'roof'): Layer[] {
  const ridgeWidth = width - height * 1.7;
  const horns = [-1, 1].flatMap((direction) => [
    `M${x} ${y}h${(direction * width) / 2}q${direction * 4} 0 ${direction * 4} -6`,
    `M${x} ${y - height}h${(direction * ridgeWidth) / 2}q${direction * 5} -2 ${direction * 3} -11`,
  ]);
  return [
    fillPaths(material, [traceTrapezoid([x, y, width, height], ridgeWidth)]),
    fillPaths('darkLeaf', [traceTrapezoid([x, y, width, 4], width - 7)], 0.7),
    strokePaths('gold', 1.8, horns),
  ];
}

export function drawGable([x, y, width, height]: Box, material: Material): Layer[] {
  const outline = traceTrapezoid([x, y, width, height], 0);
  return [
    fillPaths(material, [outline]),
    strokePaths('gold', 2.4, [outline, `M${x} ${y - height}q3 -5 0 -11`]),
    fillPaths('gold', [traceArch([x, y - 4, width * 0.22, height * 0.42])]),
  ];
}

export function drawHall([x, y, width, height]: Box, material: Material = 'wall'): Layer[] {
  const bayPositions = listSpacedValues(x - width / 2 + 10, x + width / 2 - 10, Math.round(width / 16));
  const bays = bayPositions.map((bayX) => traceArch([bayX, y - 2, 7, height * 0.7]));
  return [
    fillPaths(material, [traceBox([x, y, width, height])]),
    fillPaths('shadow', [...bays, traceBox([x, y - height + 3, width, 3])], 0.42),
  ];
}

/** Flat-roofed blocks with a grid of lit windows. */
export function drawCityBlocks(boxes: Box[], material: Material): Layer[] {
  const windows = boxes.flatMap(([x, y, width, height]) =>
    listSpacedValues(y - 6, y - height + 10, Math.round(height / 11)).flatMap((rowY) =>
      traceBars([x, rowY, width - 12, 4.5], Math.round(width / 9), 3.4),
    ),
  );
  return [fillPaths(material, boxes.map(traceBox)), fillPaths('lamp', windows, 0.85)];
}
