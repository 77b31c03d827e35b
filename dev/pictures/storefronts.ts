// Lists crop a storefront to its central square and the detail page to a wide strip under the status bar,
// so every style keeps its sign and emblem inside x 110-690 and y 130-530.
import { EMOJI, SCENE_BOX } from './constants';
import { listOffsets, type Painter } from './painter';
import {
  CHARCOAL,
  CREAM,
  DARK_WOOD,
  GLASS,
  GOLD,
  LAMPLIGHT,
  LAWN,
  PALETTES,
  SHADOW,
  WHITE,
  WOOD,
  type Palette,
} from './palettes';
import * as scenery from './scenery';

interface Storefront {
  name: string;
  englishName: string;
  emoji: string;
  palette: Palette;
}

function drawSignText(
  painter: Painter,
  shop: Storefront,
  centerY: number,
  color: string,
  font: 'Sans' | 'Serif',
): void {
  painter.drawText(shop.name, [400, centerY - 14], { size: 72, color, font, maxWidth: 460 });
  painter.drawText(shop.englishName.toUpperCase(), [400, centerY + 39], {
    size: 17,
    color,
    font: 'Latin',
    maxWidth: 440,
  });
}

async function drawTimberFront(painter: Painter, shop: Storefront): Promise<void> {
  painter.fillBox(SCENE_BOX, ['#3F2A20', '#241711']);
  listOffsets(0, 40, 20).forEach((x) => painter.fillBox([x, 0, 3, 600], SHADOW));
  painter.fillBox([0, 0, 800, 96], '#22262A');
  for (const x of listOffsets(0, 40, 21)) {
    painter.fillBox([x - 13, 0, 26, 96], ['#2B3035', '#4B535A']);
    painter.fillCircle([x, 96], 15, '#59626A');
  }
  painter.fillBox([140, 136, 520, 132], shop.palette.main, 10);
  painter.strokeBox([140, 136, 520, 132], GOLD, 6, 10);
  drawSignText(painter, shop, 202, '#FFEDBE', 'Serif');
  for (const left of [50, 570]) {
    painter.fillBox([left, 300, 180, 190], LAMPLIGHT);
    scenery.drawPanes(painter, [left, 300, 180, 190], DARK_WOOD, 3);
    [340, 450].forEach((y) => painter.fillBox([left, y, 180, 6], DARK_WOOD));
  }
  scenery.drawGround(painter, 548, ['#6B5A4C', '#43372E']);
  painter.drawGlow([400, 430], 230, '#F6B565');
  painter.fillCircle([400, 424], 140, WOOD);
  painter.fillCircle([400, 424], 130, LAMPLIGHT);
  await painter.drawEmoji(shop.emoji, [400, 420], 196);
  for (const x of [72, 728]) {
    painter.strokeLine(GOLD, 3, [x, 110], [x, 230]);
    painter.drawGlow([x, 280], 90, '#FF7A45');
    await painter.drawEmoji(EMOJI.lantern, [x, 280], 116);
  }
  await painter.drawStandingEmoji(EMOJI.plant, [190, 572], 124);
  await painter.drawStandingEmoji(EMOJI.plant, [610, 572], 124);
}

async function drawAwningFront(painter: Painter, shop: Storefront): Promise<void> {
  const { palette } = shop;
  painter.fillBox(SCENE_BOX, [palette.light, palette.pale]);
  listOffsets(20, 36, 15).forEach((y) => painter.fillBox([0, y, 800, 2], '#FFFFFF55'));
  painter.fillBox([136, 124, 528, 126], CREAM, 63);
  drawSignText(painter, shop, 187, palette.dark, 'Sans');
  painter.fillBox([124, 290, 552, 260], palette.dark);
  painter.fillBox([140, 300, 360, 222], LAMPLIGHT, 6);
  painter.fillBox([520, 300, 140, 250], palette.main);
  painter.fillBox([540, 340, 100, 120], LAMPLIGHT, 6);
  painter.fillCircle([540, 482], 7, GOLD);
  listOffsets(92, 56, 11).forEach((x, index) => {
    painter.fillBox([x, 276, 56, 66], SHADOW, [0, 0, 28, 28]);
    painter.fillBox([x, 268, 56, 66], index % 2 === 0 ? palette.main : WHITE, [0, 0, 28, 28]);
  });
  painter.fillBox([84, 262, 632, 12], palette.dark, 6);
  scenery.drawPavement(painter);
  await painter.drawStandingEmoji(shop.emoji, [320, 514], 190);
  await painter.drawStandingEmoji(EMOJI.plant, [70, 570], 140);
  await painter.drawStandingEmoji(EMOJI.plant, [724, 570], 120);
}

async function drawNeonFront(painter: Painter, shop: Storefront): Promise<void> {
  const { palette } = shop;
  painter.fillBox(SCENE_BOX, ['#12142B', palette.dark]);
  listOffsets(0, 36, 16).forEach((y, rowIndex) => {
    listOffsets((rowIndex % 2) * -45, 90, 10).forEach((x) => painter.fillBox([x, y, 85, 31], '#FFFFFF0A'));
  });
  for (const x of listOffsets(25, 62.5, 13)) {
    const y = 92 - ((x - 400) / 50) ** 2;
    painter.drawGlow([x, y], 30, '#FFD98A');
    painter.fillCircle([x, y], 8, '#FFF0C4');
  }
  painter.drawGlow([400, 210], 340, palette.main);
  painter.fillBox([134, 132, 532, 140], '#12142BCC', 30);
  painter.strokeBox([134, 132, 532, 140], `${palette.light}44`, 20, 30);
  painter.strokeBox([134, 132, 532, 140], palette.light, 6, 30);
  drawSignText(painter, shop, 202, '#FFF6D6', 'Sans');
  painter.fillBox([160, 306, 480, 190], LAMPLIGHT, [14, 14, 0, 0]);
  for (const x of [182, 230, 534, 582]) {
    painter.fillBox([x, 306, 36, 96], palette.main, [0, 0, 6, 6]);
    listOffsets(326, 22, 3).forEach((y) => painter.fillCircle([x + 18, y], 5, CREAM));
  }
  scenery.drawGround(painter, 560, ['#2B2B3A', '#181822']);
  painter.fillBox([160, 496, 480, 68], DARK_WOOD);
  painter.fillBox([140, 488, 520, 20], WOOD, 6);
  for (const x of listOffsets(220, 120, 4)) {
    painter.strokeLine(palette.light, 6, [x - 22, 590], [x - 14, 544], [x + 14, 544], [x + 22, 590]);
    painter.fillBox([x - 30, 532, 60, 16], palette.main, 8);
  }
  await painter.drawStandingEmoji(shop.emoji, [400, 486], 190);
}

async function drawMarketFront(painter: Painter, shop: Storefront): Promise<void> {
  const { palette } = shop;
  const packageColors = Object.values(PALETTES).flatMap(({ main, light }) => [main, light]);
  painter.fillBox(SCENE_BOX, [palette.pale, '#E4DED2']);
  painter.fillBox([100, -10, 600, 96], GLASS);
  scenery.drawPanes(painter, [100, -10, 600, 96], WHITE, 5);
  painter.fillBox([50, 270, 700, 280], ['#FFFDF4', '#FCE9BF']);
  for (const left of [66, 550]) {
    listOffsets(352, 62, 4).forEach((y, rowIndex) => {
      listOffsets(left, 31, 6).forEach((x, columnIndex) => {
        const height = 30 + ((rowIndex + columnIndex) % 3) * 7;
        const color = packageColors[(left + rowIndex * 5 + columnIndex * 3) % packageColors.length] ?? WHITE;
        painter.fillBox([x, y - height, 25, height], color, 5);
      });
      painter.fillBox([left - 8, y, 198, 7], WOOD);
    });
  }
  painter.strokeBox([50, 270, 700, 280], palette.dark, 10);
  painter.strokeBox([264, 270, 272, 280], palette.dark, 10);
  painter.fillBox([0, 122, 800, 152], palette.main);
  painter.fillBox([0, 114, 800, 10], palette.dark);
  painter.fillBox([0, 264, 800, 14], GOLD);
  drawSignText(painter, shop, 196, WHITE, 'Sans');
  scenery.drawPavement(painter);
  painter.fillPolygon(palette.main, [280, 554], [520, 554], [548, 592], [252, 592]);
  await painter.drawStandingEmoji(shop.emoji, [400, 514], 220);
}

async function drawHotelFront(painter: Painter, shop: Storefront): Promise<void> {
  const { palette } = shop;
  scenery.drawSky(painter, palette);
  scenery.drawSkyline(painter, [0, 260, 800, 290]);
  painter.fillBox([184, 44, 432, 506], [CREAM, palette.pale]);
  painter.fillBox([170, 30, 460, 20], palette.dark, 4);
  scenery.drawStoreys(painter, [200, 68, 400, 220], palette);
  painter.fillBox([230, 400, 340, 150], LAMPLIGHT);
  [176, 596].forEach((x) => painter.fillBox([x, 400, 28, 150], WHITE));
  painter.fillBox([134, 276, 532, 128], [palette.main, palette.dark], 10);
  painter.fillBox([124, 398, 552, 10], GOLD, 5);
  drawSignText(painter, shop, 338, '#FFEDBE', 'Serif');
  scenery.drawPanes(painter, [230, 412, 340, 138], palette.dark, 4);
  scenery.drawPavement(painter);
  painter.fillPolygon(palette.main, [320, 550], [480, 550], [520, 600], [280, 600]);
  await painter.drawStandingEmoji(EMOJI.palm, [84, 572], 220);
  await painter.drawStandingEmoji(EMOJI.palm, [716, 572], 220);
  await painter.drawStandingEmoji(shop.emoji, [570, 580], 140);
}

async function drawResortFront(painter: Painter, shop: Storefront): Promise<void> {
  const { palette } = shop;
  scenery.drawSky(painter, PALETTES.plum);
  scenery.drawHedge(painter, 450);
  painter.fillBox([140, 180, 520, 290], [CREAM, palette.light]);
  painter.fillPolygon(['#C8593A', '#8F3A26'], [90, 186], [230, 84], [570, 84], [710, 186]);
  painter.strokeLine(GOLD, 7, [208, 60], [230, 84], [570, 84], [592, 60]);
  drawSignText(painter, shop, 254, palette.dark, 'Serif');
  for (const x of listOffsets(166, 98, 5)) {
    painter.fillBox([x, 332, 76, 138], LAMPLIGHT, [38, 38, 0, 0]);
    painter.strokeBox([x, 332, 76, 138], palette.dark, 7, [38, 38, 0, 0]);
  }
  scenery.drawGround(painter, 486, ['#5FC6D8', '#17739C']);
  painter.fillBox([0, 464, 800, 24], CREAM);
  listOffsets(176, 98, 5).forEach((x) => painter.fillBox([x, 496, 56, 90], ['#FFEDBE88', '#FFEDBE00']));
  await painter.drawStandingEmoji(EMOJI.palm, [84, 478], 230);
  await painter.drawStandingEmoji(EMOJI.palm, [716, 478], 230);
}

async function drawOfficeFront(painter: Painter, shop: Storefront): Promise<void> {
  const { palette } = shop;
  painter.fillBox(SCENE_BOX, ['#D9B48A', WOOD]);
  listOffsets(0, 22, 37).forEach((x) => painter.fillBox([x, 0, 6, 600], SHADOW));
  painter.fillBox([130, 0, 540, 540], [palette.main, palette.dark]);
  listOffsets(230, 170, 3).forEach((x) => painter.drawGlow([x, 30], 100, palette.light));
  painter.fillBox([0, 0, 800, 36], CREAM);
  drawSignText(painter, shop, 190, WHITE, 'Sans');
  scenery.drawGround(painter, 530, ['#EFEBE3', '#D3CDC1']);
  painter.fillCircle([400, 366], 104, [WHITE, palette.pale]);
  await painter.drawEmoji(shop.emoji, [400, 364], 156);
  painter.fillEllipse([400, 580], 250, 12, SHADOW);
  painter.fillBox([190, 494, 420, 86], [WHITE, palette.pale], [0, 0, 16, 16]);
  painter.fillBox([174, 482, 452, 16], GOLD, 8);
  await painter.drawStandingEmoji(EMOJI.plant, [100, 566], 170);
  await painter.drawStandingEmoji(EMOJI.plant, [700, 566], 170);
}

async function drawArcadeFront(painter: Painter, shop: Storefront): Promise<void> {
  const { palette } = shop;
  painter.fillBox(SCENE_BOX, ['#F6DFA9', '#EBC27E']);
  listOffsets(40, 180, 5).forEach((x) => scenery.drawShutteredWindow(painter, [x, 10], palette));
  painter.fillBox([0, 114, 800, 14], CREAM);
  painter.fillBox([144, 152, 520, 124], SHADOW, 6);
  painter.fillBox([140, 144, 520, 124], palette.dark, 6);
  painter.strokeBox([148, 152, 504, 108], GOLD, 2);
  drawSignText(painter, shop, 205, CREAM, 'Serif');
  for (const x of [60, 580]) {
    painter.fillBox([x, 330, 160, 230], [palette.main, palette.dark], [80, 80, 0, 0]);
    painter.fillBox([x + 78, 330, 4, 230], SHADOW);
    painter.strokeBox([x, 330, 160, 230], CREAM, 14, [80, 80, 0, 0]);
  }
  painter.fillBox([262, 294, 276, 270], [palette.pale, palette.light], [138, 138, 0, 0]);
  painter.strokeBox([262, 294, 276, 270], CREAM, 16, [138, 138, 0, 0]);
  scenery.drawGround(painter, 548, ['#C8795A', '#A65C43']);
  await painter.drawStandingEmoji(shop.emoji, [400, 524], 200);
}

async function drawGardenFront(painter: Painter, shop: Storefront): Promise<void> {
  const { palette } = shop;
  scenery.drawSky(painter, palette);
  scenery.drawHedge(painter, 470);
  scenery.drawGround(painter, 500, LAWN);
  painter.fillBox([160, 190, 480, 340], ['#C99461', '#A16A3C']);
  listOffsets(184, 24, 19).forEach((x) => painter.fillBox([x, 190, 2, 340], SHADOW));
  painter.fillPolygon([palette.main, palette.dark], [96, 200], [250, 120], [550, 120], [704, 200]);
  painter.fillPolygon([palette.main, palette.dark], [230, 126], [400, 26], [570, 126]);
  painter.strokeLine(GOLD, 7, [212, 108], [230, 126], [400, 26], [570, 126], [588, 108]);
  painter.fillBox([144, 188, 512, 126], CREAM, 14);
  painter.strokeBox([144, 188, 512, 126], DARK_WOOD, 6, 14);
  drawSignText(painter, shop, 251, palette.dark, 'Serif');
  for (const x of [186, 534]) {
    painter.fillBox([x, 352, 80, 100], LAMPLIGHT);
    scenery.drawPanes(painter, [x, 352, 80, 100], DARK_WOOD, 2);
  }
  painter.fillBox([296, 336, 208, 194], LAMPLIGHT);
  scenery.drawPanes(painter, [296, 336, 208, 194], DARK_WOOD, 1);
  painter.fillPolygon('#EADBBE', [296, 534], [504, 534], [560, 600], [240, 600]);
  await painter.drawStandingEmoji(shop.emoji, [400, 512], 170);
  await painter.drawStandingEmoji(EMOJI.palm, [86, 570], 250);
  await painter.drawStandingEmoji(EMOJI.palm, [716, 570], 220);
}

async function drawWorkshopFront(painter: Painter, shop: Storefront): Promise<void> {
  const { palette } = shop;
  scenery.drawSky(painter, palette);
  painter.fillPolygon([palette.main, palette.dark], [30, 130], [400, 44], [770, 130], [770, 550], [30, 550]);
  listOffsets(46, 26, 28).forEach((x) => painter.fillBox([x, 134, 5, 416], '#FFFFFF14'));
  painter.strokeLine(CREAM, 16, [14, 134], [400, 44], [786, 134]);
  painter.fillBox([140, 140, 520, 126], WHITE, 8);
  drawSignText(painter, shop, 203, palette.dark, 'Sans');
  painter.fillBox([186, 286, 428, 264], GOLD);
  painter.fillBox([200, 300, 400, 250], [palette.light, palette.pale]);
  scenery.drawRollerDoor(painter, [200, 300, 400, 44]);
  for (const y of listOffsets(310, 48, 5)) {
    [186, 600].forEach((x) => painter.fillBox([x, y, 14, 24], CHARCOAL));
  }
  scenery.drawPavement(painter);
  await painter.drawStandingEmoji(shop.emoji, [400, 532], 200);
  await painter.drawStandingEmoji(EMOJI.parcel, [130, 574], 110);
  await painter.drawStandingEmoji(EMOJI.parcel, [676, 574], 90);
}

export const STOREFRONT_STYLES = {
  arcade: drawArcadeFront,
  awning: drawAwningFront,
  garden: drawGardenFront,
  hotel: drawHotelFront,
  market: drawMarketFront,
  neon: drawNeonFront,
  office: drawOfficeFront,
  resort: drawResortFront,
  timber: drawTimberFront,
  workshop: drawWorkshopFront,
};
