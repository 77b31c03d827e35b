import { EMOJI } from './constants';
import { listOffsets, type Painter } from './painter';
import { CREAM, DARK_WOOD, GLASS, LAMPLIGHT, LAWN, WHITE, type Palette } from './palettes';
import * as scenery from './scenery';

async function drawPool(painter: Painter, palette: Palette): Promise<void> {
  scenery.drawSky(painter, palette);
  scenery.drawSkyline(painter, [0, 150, 800, 200]);
  painter.fillBox([0, 296, 800, 54], '#FFFFFF55');
  scenery.drawGround(painter, 350, ['#F2E4CB', '#E0C9A3']);
  painter.fillPolygon(WHITE, [110, 402], [690, 402], [830, 600], [-30, 600]);
  painter.fillPolygon(['#6FD3E0', '#1B94B8'], [122, 412], [678, 412], [800, 600], [0, 600]);
  listOffsets(440, 30, 5).forEach((y, index) => {
    listOffsets(170 + (index % 2) * 70, 160, 3).forEach((x) =>
      painter.fillBox([x, y, 70, 5], '#FFFFFF66', 3),
    );
  });
  for (const x of [300, 490]) {
    painter.strokeLine(DARK_WOOD, 6, [x + 30, 390], [x + 36, 370], [x + 110, 370], [x + 116, 390]);
    painter.strokeLine(palette.main, 14, [x, 326], [x + 36, 364], [x + 124, 364]);
  }
  painter.strokeLine(DARK_WOOD, 6, [456, 230], [456, 388]);
  painter.fillPolygon([palette.light, palette.main], [346, 250], [456, 190], [566, 250]);
  await painter.drawStandingEmoji(EMOJI.palm, [160, 390], 260);
}

async function drawBalcony(painter: Painter, palette: Palette): Promise<void> {
  scenery.drawSky(painter, palette);
  scenery.drawSkyline(painter, [0, 150, 800, 160]);
  painter.fillBox([0, 310, 800, 160], ['#8CCFE3', '#4FA3C7']);
  scenery.drawGround(painter, 470, ['#D5AC7F', '#B98757']);
  listOffsets(20, 40, 20).forEach((x) => painter.fillBox([x, 350, 6, 120], WHITE));
  painter.fillBox([0, 340, 800, 14], WHITE);
  listOffsets(0, 80, 10).forEach((x, index) =>
    painter.fillBox([x, 0, 80, 64], index % 2 === 0 ? palette.main : CREAM, [0, 0, 40, 40]),
  );
  for (const x of [170, 470]) {
    [x + 14, x + 116].forEach((legX) => painter.fillBox([legX, 500, 10, 50], DARK_WOOD, 4));
    painter.fillBox([x, 380, 140, 130], [palette.main, palette.dark], [60, 60, 16, 16]);
    painter.fillBox([x + 12, 466, 116, 32], palette.light, 14);
  }
  painter.strokeLine(DARK_WOOD, 9, [390, 470], [390, 536], [362, 552], [390, 536], [418, 552]);
  painter.fillEllipse([390, 468], 64, 13, CREAM);
  await painter.drawStandingEmoji(EMOJI.teapot, [390, 468], 70);
  await painter.drawStandingEmoji(EMOJI.plant, [700, 540], 180);
}

async function drawTower(painter: Painter, palette: Palette): Promise<void> {
  scenery.drawSky(painter, palette);
  scenery.drawSkyline(painter, [0, 270, 800, 280]);
  painter.fillBox([460, 190, 180, 360], palette.pale);
  scenery.drawStoreys(painter, [470, 210, 160, 300], palette);
  painter.fillBox([190, 60, 270, 490], CREAM);
  painter.fillBox([178, 44, 294, 20], palette.main, 4);
  scenery.drawStoreys(painter, [205, 84, 240, 370], palette);
  painter.fillBox([255, 474, 140, 76], LAMPLIGHT);
  scenery.drawPanes(painter, [255, 474, 140, 76], palette.dark, 2);
  painter.fillBox([230, 456, 190, 18], palette.main, 4);
  scenery.drawPavement(painter);
  await painter.drawStandingEmoji(EMOJI.palm, [130, 566], 190);
  await painter.drawStandingEmoji(EMOJI.palm, [660, 566], 170);
}

async function drawVilla(painter: Painter, palette: Palette): Promise<void> {
  scenery.drawSky(painter, palette);
  scenery.drawHedge(painter, 460);
  scenery.drawGround(painter, 480, LAWN);
  painter.fillBox([190, 200, 420, 300], [WHITE, palette.pale]);
  painter.fillPolygon([palette.main, palette.dark], [146, 208], [270, 104], [530, 104], [654, 208]);
  for (const x of listOffsets(220, 132, 3)) {
    painter.fillBox([x, 236, 96, 84], GLASS);
    scenery.drawPanes(painter, [x, 236, 96, 84], palette.dark, 2);
    painter.fillBox([x, 380, 96, 116], LAMPLIGHT);
    scenery.drawPanes(painter, [x, 380, 96, 116], palette.dark, 2);
  }
  painter.fillBox([172, 338, 456, 18], palette.main, 4);
  painter.fillPolygon('#EADBBE', [346, 500], [454, 500], [510, 600], [290, 600]);
  await painter.drawStandingEmoji(EMOJI.palm, [120, 540], 260);
}

async function drawShophouse(painter: Painter, palette: Palette): Promise<void> {
  scenery.drawSky(painter, palette);
  [palette.pale, '#F6DFA9', palette.light].forEach((wallColor, index) => {
    const left = 70 + index * 220;
    painter.fillBox([left, 120, 220, 430], wallColor);
    painter.fillPolygon('#B65F41', [left - 6, 124], [left + 110, 62], [left + 226, 124]);
    [150, 280].forEach((y) => scenery.drawShutteredWindow(painter, [left + 110, y], palette));
    scenery.drawRollerDoor(painter, [left + 22, 424, 176, 126]);
    painter.fillBox([left + 10, 402, 200, 26], palette.dark, 4);
  });
  scenery.drawPavement(painter);
  await painter.drawStandingEmoji(EMOJI.scooter, [560, 582], 140);
}

async function drawLand(painter: Painter, palette: Palette): Promise<void> {
  scenery.drawSky(painter, palette);
  painter.fillEllipse([180, 330], 320, 90, '#7FAE9A');
  painter.fillEllipse([640, 330], 280, 56, '#96BFA4');
  scenery.drawGround(painter, 320, LAWN);
  painter.fillPolygon(['#DDB983', '#C4935A'], [230, 366], [590, 366], [710, 520], [100, 520]);
  for (const x of listOffsets(100, 61, 11)) {
    painter.fillBox([x - 5, 478, 10, 46], WHITE, 3);
    painter.fillBox([x - 5, 478, 10, 12], palette.main, 3);
  }
  scenery.drawPavement(painter);
  await painter.drawStandingEmoji(EMOJI.palm, [150, 400], 190);
  await painter.drawStandingEmoji(EMOJI.palm, [660, 376], 140);
}

async function drawWarehouse(painter: Painter, palette: Palette): Promise<void> {
  scenery.drawSky(painter, palette);
  painter.fillPolygon([WHITE, palette.pale], [60, 260], [400, 150], [740, 260], [740, 550], [60, 550]);
  painter.strokeLine(palette.main, 22, [44, 264], [400, 150], [756, 264]);
  painter.fillBox([160, 280, 480, 44], GLASS);
  scenery.drawPanes(painter, [160, 280, 480, 44], palette.dark, 6);
  [120, 430].forEach((x) => scenery.drawRollerDoor(painter, [x, 366, 250, 184]));
  scenery.drawPavement(painter);
  await painter.drawStandingEmoji(EMOJI.truck, [560, 584], 220);
  await painter.drawStandingEmoji(EMOJI.parcel, [190, 574], 90);
}

export const EXTERIOR_SCENES = {
  balcony: drawBalcony,
  land: drawLand,
  pool: drawPool,
  shophouse: drawShophouse,
  tower: drawTower,
  villa: drawVilla,
  warehouse: drawWarehouse,
};
