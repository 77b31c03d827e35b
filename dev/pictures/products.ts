import type { DemoMerchant } from './demo-data';
import { listOffsets, Painter } from './painter';
import { CHARCOAL, CREAM, DARK_WOOD, GOLD, SHADOW, WHITE, type Palette } from './palettes';

const MENU_ROW_HEIGHT = 76;
const MENU_HEADER_HEIGHT = 170;

export async function drawItem(emoji: string, palette: Palette): Promise<Painter> {
  const painter = new Painter(480, 360);
  painter.fillBox([0, 0, 480, 360], [palette.pale, palette.light]);
  painter.drawGlow([240, 170], 190, WHITE);
  await painter.drawStandingEmoji(emoji, [240, 290], 232);
  return painter;
}

export async function drawDish(emoji: string, palette: Palette): Promise<Painter> {
  const painter = new Painter(480, 360);
  painter.fillBox([0, 0, 480, 360], palette.light);
  for (const offset of listOffsets(10, 60, 8)) {
    painter.fillBox([offset, 0, 30, 360], '#FFFFFF38');
    painter.fillBox([0, offset, 480, 30], '#FFFFFF38');
  }
  painter.fillCircle([244, 190], 152, SHADOW);
  painter.fillCircle([240, 180], 152, WHITE);
  painter.fillCircle([240, 180], 140, palette.main);
  painter.fillCircle([240, 180], 137, [CREAM, WHITE]);
  [424, 442].forEach((x) => painter.strokeLine(DARK_WOOD, 7, [x + 6, 56], [x, 310]));
  await painter.drawEmoji(emoji, [240, 178], 200);
  return painter;
}

export function drawMenu(merchant: DemoMerchant, palette: Palette): Painter {
  const products = merchant.products ?? [];
  const height = MENU_HEADER_HEIGHT + products.length * MENU_ROW_HEIGHT + 110;
  const painter = new Painter(540, height);
  painter.fillBox([0, 0, 540, height], palette.dark);
  painter.fillBox([20, MENU_HEADER_HEIGHT, 500, height - MENU_HEADER_HEIGHT - 20], CREAM, 14);
  painter.drawText(merchant.name, [270, 70], { size: 52, color: CREAM, font: 'Serif', maxWidth: 440 });
  painter.drawText('—  菜 单  —', [270, 130], { size: 22, color: GOLD });
  products.forEach((product, index) => {
    const y = MENU_HEADER_HEIGHT + 54 + index * MENU_ROW_HEIGHT;
    painter.drawText(product.name, [52, y], { size: 28, color: CHARCOAL, align: 'left', maxWidth: 250 });
    painter.drawText(product.priceText, [488, y], {
      size: 26,
      color: palette.main,
      font: 'Latin',
      align: 'right',
    });
    painter.fillBox([52, y + MENU_ROW_HEIGHT / 2, 436, 1], SHADOW);
  });
  painter.drawText(merchant.address, [270, height - 54], { size: 17, color: palette.main, maxWidth: 440 });
  return painter;
}
