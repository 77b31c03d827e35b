// Objects that several scenes share. Every scene is SCENE_WIDTH by SCENE_HEIGHT.
import { SCENE_BOX, SCENE_HEIGHT, SCENE_WIDTH } from './constants';
import { listOffsets, type Box, type Fill, type Painter, type Point } from './painter';
import { CHARCOAL, CREAM, FOLIAGE, LAMPLIGHT, SHADOW, WHITE, WOOD, type Palette } from './palettes';

export function drawSky(painter: Painter, palette: Palette): void {
  painter.fillBox(SCENE_BOX, palette.sky);
  painter.drawGlow([660, 110], 150, '#FFF6D6');
  painter.fillCircle([660, 110], 38, '#FFF6D6');
  painter.fillBox([40, 96, 170, 34], '#FFFFFFB0', 17);
  painter.fillBox([84, 68, 84, 28], '#FFFFFFB0', [28, 28, 0, 0]);
}

export function drawSkyline(painter: Painter, [x, y, width, height]: Box): void {
  const heightRatios = [0.55, 0.85, 0.4, 1, 0.62, 0.45, 0.9, 0.6];
  const step = width / heightRatios.length;
  heightRatios.forEach((ratio, index) => {
    painter.fillBox([x + index * step, y + height * (1 - ratio), step * 0.86, height * ratio], '#5C76994D');
  });
}

export function drawGround(painter: Painter, top: number, fill: Fill): void {
  painter.fillBox([0, top, SCENE_WIDTH, SCENE_HEIGHT - top], fill);
  painter.fillBox([0, top, SCENE_WIDTH, 6], SHADOW);
}

export function drawPavement(painter: Painter): void {
  drawGround(painter, 548, ['#D9D2C6', '#BDB4A6']);
}

export function drawHedge(painter: Painter, baseY: number): void {
  listOffsets(0, 80, 11).forEach((x, index) =>
    painter.fillCircle([x, baseY], 58 + (index % 3) * 20, FOLIAGE),
  );
}

export function drawPanes(painter: Painter, box: Box, frameColor: string, paneCount: number): void {
  const [x, y, width, height] = box;
  for (const paneX of listOffsets(x, width / paneCount, paneCount)) {
    painter.strokeBox([paneX, y, width / paneCount, height], frameColor, 8);
  }
}

export function drawCityWindow(painter: Painter, box: Box, palette: Palette, paneCount = 2): void {
  const [x, y, width, height] = box;
  painter.fillBox(box, palette.sky);
  drawSkyline(painter, [x, y + height * 0.4, width, height * 0.6]);
  drawPanes(painter, box, WHITE, paneCount);
}

export function drawShutteredWindow(painter: Painter, [x, y]: Point, palette: Palette): void {
  painter.fillBox([x - 58, y - 8, 116, 112], CREAM, [16, 16, 0, 0]);
  for (const left of [x - 50, x + 2]) {
    painter.fillBox([left, y, 48, 98], palette.main, 6);
    listOffsets(y + 12, 14, 6).forEach((slatY) => painter.fillBox([left + 8, slatY, 32, 5], SHADOW));
  }
}

/** Draws storeys of windows, some of them lit, with a balcony rail under each storey. */
export function drawStoreys(painter: Painter, [x, y, width, height]: Box, palette: Palette): void {
  listOffsets(y, 72, Math.floor(height / 72)).forEach((top, rowIndex) => {
    listOffsets(x + 12, 80, Math.floor(width / 80)).forEach((left, columnIndex) => {
      const isLit = (rowIndex * 2 + columnIndex) % 3 === 0;
      painter.fillBox([left, top, 56, 50], isLit ? LAMPLIGHT : ['#6F9FC4', '#B5DAEA'], 4);
    });
    painter.fillBox([x, top + 40, width, 14], palette.light, 3);
  });
}

export function drawRollerDoor(painter: Painter, [x, y, width, height]: Box): void {
  painter.fillBox([x, y, width, height], ['#D5DADF', '#B4BCC4']);
  listOffsets(y + 10, 14, Math.floor(height / 14)).forEach((top) =>
    painter.fillBox([x, top, width, 3], SHADOW),
  );
}

export function drawPendantLamp(painter: Painter, [x, y]: Point, color: string): void {
  painter.strokeLine(CHARCOAL, 3, [x, 0], [x, y - 30]);
  painter.drawGlow([x, y + 20], 110, '#FFE7A8');
  painter.fillCircle([x, y + 4], 13, '#FFF6D6');
  painter.fillBox([x - 42, y - 36, 84, 40], color, [42, 42, 3, 3]);
}

export function drawWallArt(painter: Painter, [x, y]: Point, palette: Palette): void {
  painter.fillBox([x + 4, y + 6, 110, 136], SHADOW, 4);
  painter.fillBox([x, y, 110, 136], CREAM);
  painter.fillCircle([x + 72, y + 44], 17, '#F4A21E');
  painter.fillPolygon(palette.light, [x + 40, y + 120], [x + 74, y + 74], [x + 98, y + 120]);
  painter.fillPolygon(palette.main, [x + 12, y + 120], [x + 42, y + 56], [x + 76, y + 120]);
  painter.strokeBox([x, y, 110, 136], WOOD, 7);
}
