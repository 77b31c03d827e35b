import type { Material } from './palette';

export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 260;
export const HORIZON_Y = 190;

/** One SVG path: filled, or stroked when it has a `strokeWidth`. */
export type Layer = { material: Material; path: string; opacity: number; strokeWidth?: number };

/** Drawn back to front over the sky. A `pond` surface reflects the subject. */
export type Scene = { backdrop: Layer[]; surface: Material | 'pond'; subject: Layer[]; foreground: Layer[] };

/** An upright shape, anchored at the middle of its bottom edge. */
export type Box = [centerX: number, baseY: number, width: number, height: number];

export type Point = [x: number, y: number];

/** Overlapping `paths` must all run clockwise, as the `trace…` functions do; otherwise the overlap is a hole. */
export function fillPaths(material: Material, paths: string[], opacity = 1): Layer {
  return { material, path: paths.join(''), opacity };
}

export function strokePaths(material: Material, strokeWidth: number, paths: string[], opacity = 1): Layer {
  return { ...fillPaths(material, paths, opacity), strokeWidth };
}

/** Returns `count` evenly spaced values from `first` to `last`. */
export function listSpacedValues(first: number, last: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => first + ((last - first) * index) / (count - 1));
}

export function tracePolygon(points: Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}

export function traceTrapezoid([x, y, width, height]: Box, topWidth: number): string {
  return tracePolygon([
    [x - width / 2, y],
    [x - topWidth / 2, y - height],
    [x + topWidth / 2, y - height],
    [x + width / 2, y],
  ]);
}

export function traceBox(box: Box): string {
  return traceTrapezoid(box, box[2]);
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 1`;
  return `M${x - radiusX} ${y}${arc} ${radiusX * 2} 0${arc} ${-radiusX * 2} 0Z`;
}

export function traceDome([x, y, width, height]: Box): string {
  return `M${x - width / 2} ${y}a${width / 2} ${height} 0 0 1 ${width} 0Z`;
}

export function traceArch([x, y, width, height]: Box): string {
  const halfWidth = width / 2;
  return `M${x - halfWidth} ${y}v${width - height}q0 ${-halfWidth} ${halfWidth} ${-width}q${halfWidth} ${halfWidth} ${halfWidth} ${width}V${y}Z`;
}

/** A needle with concave sides. */
export function traceSpire([x, y, width, height]: Box): string {
  const controlY = y - height * 0.25;
  return `M${x - width / 2} ${y}Q${x - 1} ${controlY} ${x} ${y - height}Q${x + 1} ${controlY} ${x + width / 2} ${y}Z`;
}

export function traceHill([x, y, width, height]: Box): string {
  const quarterWidth = width / 4;
  const ascent = `c${quarterWidth} 0 ${quarterWidth} ${-height} ${quarterWidth * 2} ${-height}`;
  return `M${x - width / 2} ${y}${ascent}s${quarterWidth} ${height} ${quarterWidth * 2} ${height}Z`;
}

/** `count` upright bars of `barWidth`, spread across the box: columns, windows or posts. */
export function traceBars([x, y, width, height]: Box, count: number, barWidth: number): string[] {
  return listSpacedValues(x - width / 2, x + width / 2, count).map((barX) =>
    traceBox([barX, y, barWidth, height]),
  );
}
