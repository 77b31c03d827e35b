import { EMOJI, SCENE_BOX } from './constants';
import { listOffsets, type Box, type Painter } from './painter';
import {
  CHARCOAL,
  CREAM,
  DARK_WOOD,
  GLASS,
  GOLD,
  LAMPLIGHT,
  SHADOW,
  STEEL,
  WHITE,
  WOOD,
  type Palette,
} from './palettes';
import * as scenery from './scenery';

const FLOOR_TOP = 440;

function drawRoom(painter: Painter, palette: Palette): void {
  painter.fillBox(SCENE_BOX, [palette.pale, '#F3EBDD']);
  scenery.drawGround(painter, FLOOR_TOP, ['#D5AC7F', '#B98757']);
  for (const x of listOffsets(0, 80, 11)) {
    painter.strokeLine('#00000010', 2, [x, FLOOR_TOP], [400 + (x - 400) * 1.6, 600]);
  }
  painter.fillBox([0, FLOOR_TOP - 14, 800, 14], WHITE);
}

function drawCurtainedWindow(painter: Painter, box: Box, palette: Palette): void {
  const [x, y, width, height] = box;
  scenery.drawCityWindow(painter, box, palette);
  for (const left of [x - 30, x + width - 22]) {
    painter.fillBox([left, y - 16, 52, height + 60], palette.light, [0, 0, 8, 8]);
    [14, 34].forEach((offset) => painter.fillBox([left + offset, y - 16, 4, height + 60], '#00000012'));
  }
  painter.strokeLine(DARK_WOOD, 6, [x - 42, y - 18], [x + width + 42, y - 18]);
}

function drawTable(painter: Painter, [x, y, width, height]: Box): void {
  painter.fillEllipse([x + width / 2, y + height], width * 0.55, 9, SHADOW);
  painter.strokeLine(DARK_WOOD, 9, [x + 26, y + 10], [x + 14, y + height]);
  painter.strokeLine(DARK_WOOD, 9, [x + width - 26, y + 10], [x + width - 14, y + height]);
  painter.fillBox([x, y, width, 18], [WHITE, '#E9DFCE'], 8);
}

async function drawLivingRoom(painter: Painter, palette: Palette): Promise<void> {
  drawRoom(painter, palette);
  drawCurtainedWindow(painter, [470, 90, 260, 270], palette);
  [130, 270].forEach((x) => scenery.drawWallArt(painter, [x, 120], palette));
  painter.fillEllipse([380, 530], 300, 48, CREAM);
  [130, 410].forEach((x) => painter.fillBox([x, 470, 14, 30], DARK_WOOD, 4));
  painter.fillBox([110, 310, 334, 140], [palette.main, palette.dark], 30);
  painter.fillBox([150, 346, 72, 68], GOLD, 16);
  painter.fillBox([334, 346, 72, 68], palette.pale, 16);
  painter.fillBox([110, 440, 334, 38], palette.dark, 10);
  [136, 279].forEach((x) => painter.fillBox([x, 406, 139, 44], [palette.light, palette.main], 14));
  [88, 416].forEach((x) => painter.fillBox([x, 368, 50, 110], [palette.main, palette.dark], 22));
  drawTable(painter, [330, 484, 200, 62]);
  await painter.drawStandingEmoji(EMOJI.teapot, [430, 486], 66);
  await painter.drawStandingEmoji(EMOJI.plant, [640, 500], 190);
}

async function drawBedroom(painter: Painter, palette: Palette): Promise<void> {
  drawRoom(painter, palette);
  drawCurtainedWindow(painter, [560, 90, 200, 260], palette);
  scenery.drawWallArt(painter, [285, 86], palette);
  painter.fillEllipse([340, 556], 300, 34, CREAM);
  listOffsets(170, 68, 5).forEach((x) =>
    painter.fillBox([x, 256, 68, 160], ['#C99461', WOOD], [22, 22, 0, 0]),
  );
  painter.fillPolygon(WHITE, [180, 366], [500, 366], [546, 470], [134, 470]);
  [204, 350].forEach((x) => painter.fillBox([x, 322, 126, 62], [WHITE, '#E9E4DA'], 22));
  painter.fillBox([302, 346, 76, 48], GOLD, 14);
  painter.fillPolygon(palette.light, [160, 406], [520, 406], [552, 478], [128, 478]);
  painter.fillBox([126, 470, 428, 80], [palette.main, palette.dark], [8, 8, 18, 18]);
  painter.fillBox([56, 384, 92, 84], WOOD, 8);
  painter.fillBox([90, 412, 24, 6], CREAM, 3);
  painter.drawGlow([102, 320], 110, '#FFE7A8');
  painter.strokeLine(DARK_WOOD, 7, [102, 340], [102, 382]);
  painter.fillPolygon(LAMPLIGHT, [80, 290], [124, 290], [140, 344], [64, 344]);
  await painter.drawStandingEmoji(EMOJI.plant, [660, 510], 160);
}

async function drawKitchen(painter: Painter, palette: Palette): Promise<void> {
  drawRoom(painter, palette);
  for (const y of listOffsets(200, 30, 5)) {
    listOffsets(50, 58, 9).forEach((x) => painter.fillBox([x, y, 55, 27], WHITE, 3));
  }
  scenery.drawCityWindow(painter, [370, 90, 190, 190], palette);
  listOffsets(50, 98, 3).forEach((x) => painter.fillBox([x, 66, 94, 130], palette.light, 6));
  for (const x of listOffsets(50, 104, 5)) {
    painter.fillBox([x, 362, 101, 130], [palette.main, palette.dark], 4);
    painter.fillBox([x + 32, 382, 38, 6], GOLD, 3);
  }
  painter.strokeLine(STEEL, 9, [480, 346], [480, 292], [446, 292], [446, 306]);
  painter.fillBox([40, 346, 538, 18], CREAM, 5);
  painter.fillBox([130, 338, 140, 9], CHARCOAL, 4);
  painter.fillBox([596, 140, 156, 356], ['#F1F4F6', '#C4CCD3'], 16);
  painter.fillBox([596, 270, 156, 4], STEEL);
  [200, 296].forEach((y) => painter.fillBox([612, y, 8, 52], CHARCOAL, 4));
  await painter.drawStandingEmoji(EMOJI.pot, [200, 338], 104);
  await painter.drawStandingEmoji(EMOJI.plant, [340, 346], 76);
}

async function drawBathroom(painter: Painter, palette: Palette): Promise<void> {
  painter.fillBox(SCENE_BOX, WHITE);
  for (const y of listOffsets(0, 60, 8)) {
    listOffsets(0, 80, 10).forEach((x) =>
      painter.fillBox([x, y, 77, 57], y < 240 ? palette.pale : palette.light),
    );
  }
  scenery.drawGround(painter, 480, ['#DAD6CE', '#B9B4AA']);
  painter.fillCircle([220, 190], 92, GOLD);
  painter.fillCircle([220, 190], 84, GLASS);
  painter.strokeLine(CHARCOAL, 8, [220, 340], [220, 304], [244, 304]);
  painter.fillBox([156, 332, 128, 40], WHITE, [4, 4, 36, 36]);
  painter.fillBox([100, 370, 240, 110], ['#C99461', WOOD], 8);
  painter.fillBox([190, 400, 60, 7], CREAM, 3);
  painter.strokeLine(CHARCOAL, 8, [660, 390], [660, 100], [570, 100], [570, 124]);
  painter.fillBox([530, 120, 80, 16], CHARCOAL, [16, 16, 2, 2]);
  painter.fillEllipse([560, 530], 160, 12, SHADOW);
  painter.fillBox([400, 396, 320, 132], [WHITE, '#E2E6EA'], [0, 0, 80, 80]);
  painter.fillBox([386, 382, 348, 22], WHITE, 11);
  painter.fillBox([450, 380, 70, 92], palette.main, 6);
  await painter.drawStandingEmoji(EMOJI.lotion, [312, 370], 62);
}

async function drawOffice(painter: Painter, palette: Palette): Promise<void> {
  drawRoom(painter, palette);
  scenery.drawCityWindow(painter, [290, 70, 450, 280], palette, 3);
  painter.fillBox([60, 120, 180, 350], WOOD, 6);
  for (const y of listOffsets(132, 84, 4)) {
    painter.fillBox([72, y, 156, 72], DARK_WOOD);
    [palette.main, CREAM, palette.light, GOLD, palette.main].forEach((color, index) => {
      painter.fillBox([78 + index * 24 + (y % 5) * 5, y + 14, 20, 58], color, 2);
    });
  }
  painter.fillBox([500, 290, 110, 170], [palette.main, palette.dark], 28);
  painter.strokeLine(CHARCOAL, 9, [555, 460], [555, 510], [515, 524], [555, 510], [595, 524]);
  drawTable(painter, [280, 410, 400, 130]);
  await painter.drawStandingEmoji(EMOJI.laptop, [410, 412], 130);
  await painter.drawStandingEmoji(EMOJI.plant, [640, 412], 80);
}

async function drawDiningRoom(painter: Painter, palette: Palette): Promise<void> {
  drawRoom(painter, palette);
  scenery.drawCityWindow(painter, [310, 90, 180, 190], palette);
  [40, 650].forEach((x) => scenery.drawWallArt(painter, [x, 120], palette));
  listOffsets(0, 80, 10).forEach((x) =>
    painter.fillBox([x, 316, 79, 130], [palette.main, palette.dark], [20, 20, 0, 0]),
  );
  painter.fillBox([0, 436, 800, 36], palette.main);
  for (const x of [230, 570]) {
    scenery.drawPendantLamp(painter, [x, 170], palette.dark);
    drawTable(painter, [x - 125, 420, 250, 126]);
  }
  await painter.drawStandingEmoji(EMOJI.teapot, [230, 422], 96);
  await painter.drawStandingEmoji(EMOJI.plant, [570, 422], 96);
}

async function drawPrivateRoom(painter: Painter, palette: Palette): Promise<void> {
  drawRoom(painter, palette);
  painter.fillBox([0, 0, 800, FLOOR_TOP], [palette.dark, palette.main]);
  painter.fillCircle([400, 200], 148, GOLD);
  painter.fillCircle([400, 200], 138, [CREAM, palette.pale]);
  painter.fillCircle([452, 140], 26, '#F4A21E');
  painter.fillPolygon(palette.light, [370, 280], [446, 186], [510, 280]);
  painter.fillPolygon(palette.main, [290, 280], [366, 150], [446, 280]);
  for (const x of [170, 630]) {
    painter.strokeLine(GOLD, 3, [x, 0], [x, 110]);
    painter.drawGlow([x, 160], 110, '#FFB070');
    await painter.drawEmoji(EMOJI.lantern, [x, 160], 116);
  }
  for (const x of listOffsets(176, 120, 4)) {
    painter.fillBox([x, 340, 88, 110], DARK_WOOD, [44, 44, 0, 0]);
    painter.fillBox([x + 12, 352, 64, 90], palette.light, [32, 32, 0, 0]);
  }
  painter.fillEllipse([400, 548], 300, 36, SHADOW);
  painter.fillEllipse([400, 520], 270, 50, '#E9DFCE');
  painter.fillBox([130, 446, 540, 76], '#E9DFCE');
  painter.fillEllipse([400, 446], 270, 54, WHITE);
  painter.fillEllipse([400, 442], 170, 30, GLASS);
  await painter.drawStandingEmoji(EMOJI.teapot, [400, 448], 110);
}

async function drawShopFloor(painter: Painter, palette: Palette): Promise<void> {
  drawRoom(painter, palette);
  const packageColors = [palette.main, GOLD, palette.light, WHITE, palette.dark];
  listOffsets(190, 76, 4).forEach((y, rowIndex) => {
    listOffsets(56, 42, 10).forEach((x, columnIndex) => {
      const groupIndex = rowIndex * 2 + Math.floor(columnIndex / 2);
      const height = 40 + (groupIndex % 3) * 9;
      painter.fillBox(
        [x, y - height, 34, height],
        packageColors[groupIndex % packageColors.length] ?? WHITE,
        6,
      );
      painter.fillBox([x + 7, y - 28, 20, 14], palette.pale, 3);
    });
    painter.fillBox([40, y, 446, 11], WOOD, 4);
  });
  [570, 700].forEach((x) => scenery.drawPendantLamp(painter, [x, 160], palette.main));
  painter.fillBox([520, 384, 240, 146], [palette.main, palette.dark], 8);
  painter.fillBox([508, 370, 264, 18], CREAM, 8);
  await painter.drawStandingEmoji(EMOJI.laptop, [600, 372], 100);
  await painter.drawStandingEmoji(EMOJI.plant, [712, 372], 86);
}

export const INTERIOR_SCENES = {
  bathroom: drawBathroom,
  bedroom: drawBedroom,
  'dining-room': drawDiningRoom,
  kitchen: drawKitchen,
  'living-room': drawLivingRoom,
  office: drawOffice,
  'private-room': drawPrivateRoom,
  'shop-floor': drawShopFloor,
};
