// Draws the launcher and splash icons: Angkor Wat's five towers in front of the sun.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../apps/mobile/assets/images');
const ICON_SIZE = 1024;

/** Android masks an adaptive icon to a circle 61% of its width; at this scale the emblem fits inside. */
const ADAPTIVE_EMBLEM_SCALE = 0.66;

/** Coordinates are relative to the centre of the icon. */
const TERRACE_TOP = 170;
const TOWERS = [
  { centerX: -278, top: -40, width: 112 },
  { centerX: -152, top: -150, width: 128 },
  { centerX: 0, top: -290, width: 156 },
  { centerX: 152, top: -150, width: 128 },
  { centerX: 278, top: -40, width: 112 },
];

function drawBackground(context: SKRSContext2D, cornerRadius: number): void {
  const gradient = context.createLinearGradient(0, 0, ICON_SIZE, ICON_SIZE);
  gradient.addColorStop(0, '#08624A');
  gradient.addColorStop(1, '#169671');
  context.fillStyle = gradient;
  context.beginPath();
  context.roundRect(0, 0, ICON_SIZE, ICON_SIZE, cornerRadius);
  context.fill();
}

function drawTower(context: SKRSContext2D, { centerX, top, width }: (typeof TOWERS)[number]): void {
  const left = centerX - width / 2;
  const right = centerX + width / 2;
  const widestY = Math.min(top + width * 1.9, TERRACE_TOP);
  const upperControlY = top + width * 0.45;
  const lowerControlY = top + width;
  context.beginPath();
  context.moveTo(centerX, top);
  context.bezierCurveTo(centerX + width * 0.2, upperControlY, right, lowerControlY, right, widestY);
  context.lineTo(right, TERRACE_TOP + 1);
  context.lineTo(left, TERRACE_TOP + 1);
  context.lineTo(left, widestY);
  context.bezierCurveTo(left, lowerControlY, centerX - width * 0.2, upperControlY, centerX, top);
  context.fill();
}

function drawEmblem(context: SKRSContext2D, scale: number): void {
  context.translate(ICON_SIZE / 2, ICON_SIZE / 2);
  context.scale(scale, scale);

  context.fillStyle = '#F6B23C';
  context.beginPath();
  context.arc(212, -160, 96, 0, 2 * Math.PI);
  context.fill();

  context.fillStyle = '#FFFFFF';
  TOWERS.forEach((tower) => drawTower(context, tower));
  context.fillRect(-300, TERRACE_TOP - 40, 600, 41);
  context.beginPath();
  context.roundRect(-380, TERRACE_TOP, 760, 84, 20);
  context.fill();
}

function writeIcon(fileName: string, draw: (context: SKRSContext2D) => void): void {
  const canvas = createCanvas(ICON_SIZE, ICON_SIZE);
  draw(canvas.getContext('2d'));
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), canvas.toBuffer('image/png'));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeIcon('icon.png', (context) => {
  drawBackground(context, 0);
  drawEmblem(context, 1);
});
writeIcon('adaptive-icon.png', (context) => drawEmblem(context, ADAPTIVE_EMBLEM_SCALE));
writeIcon('splash-icon.png', (context) => {
  drawBackground(context, 232);
  drawEmblem(context, 1);
});
