import path from 'node:path';

import { createCanvas, GlobalFonts, loadImage, type Image, type SKRSContext2D } from '@napi-rs/canvas';

/** A colour, or the evenly spaced stops of a top-to-bottom gradient. */
export type Fill = string | readonly string[];
export type Point = readonly [x: number, y: number];
export type Box = readonly [x: number, y: number, width: number, height: number];

interface TextStyle {
  size: number;
  color: string;
  font?: keyof typeof FONT_PATHS;
  align?: 'left' | 'center' | 'right';
  /** The font size is reduced until the text fits this width. */
  maxWidth?: number;
}

const APP_FONT_DIRECTORY = path.join(__dirname, '../../apps/mobile/assets/fonts');
const FONT_PATHS = {
  Sans: path.join(APP_FONT_DIRECTORY, 'NotoSansSC-Bold.ttf'),
  Latin: path.join(APP_FONT_DIRECTORY, 'Poppins-SemiBold.ttf'),
  Serif: require.resolve('@expo-google-fonts/noto-serif-sc/900Black/NotoSerifSC_900Black.ttf'),
};
const JPEG_QUALITY = 90;

const emojiImages = new Map<string, Promise<Image>>();

export function registerFonts(): void {
  for (const [name, fontPath] of Object.entries(FONT_PATHS)) {
    GlobalFonts.registerFromPath(fontPath, `Demo${name}`);
  }
}

function loadEmoji(codePoints: string): Promise<Image> {
  const image =
    emojiImages.get(codePoints) ??
    loadImage(require.resolve(`@lobehub/fluent-emoji-3d/assets/${codePoints}.webp`));
  emojiImages.set(codePoints, image);
  return image;
}

/** Returns `count` coordinates that begin at `start` and are `step` apart. */
export function listOffsets(start: number, step: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => start + index * step);
}

/** Draws flat shapes, text and Fluent emoji on one canvas. */
export class Painter {
  private readonly context: SKRSContext2D;

  constructor(width: number, height: number) {
    this.context = createCanvas(width, height).getContext('2d');
  }

  fillBox([x, y, width, height]: Box, fill: Fill, radius: number | number[] = 0): void {
    this.context.beginPath();
    this.context.roundRect(x, y, width, height, radius);
    this.fillPath(fill, y, y + height);
  }

  strokeBox(box: Box, color: string, lineWidth: number, radius: number | number[] = 0): void {
    this.context.beginPath();
    this.context.roundRect(...box, radius);
    this.strokePath(color, lineWidth);
  }

  fillEllipse([x, y]: Point, radiusX: number, radiusY: number, fill: Fill): void {
    this.context.beginPath();
    this.context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
    this.fillPath(fill, y - radiusY, y + radiusY);
  }

  fillCircle(center: Point, radius: number, fill: Fill): void {
    this.fillEllipse(center, radius, radius, fill);
  }

  fillPolygon(fill: Fill, ...points: Point[]): void {
    this.tracePoints(points);
    const yValues = points.map(([, y]) => y);
    this.fillPath(fill, Math.min(...yValues), Math.max(...yValues));
  }

  strokeLine(color: string, lineWidth: number, ...points: Point[]): void {
    this.tracePoints(points);
    this.strokePath(color, lineWidth);
  }

  /** Fades from the six-digit hex `color` at the centre to transparent at `radius`. */
  drawGlow([x, y]: Point, radius: number, color: string): void {
    const gradient = this.context.createRadialGradient(x, y, 0, x, y, radius);
    gradient.addColorStop(0, `${color}99`);
    gradient.addColorStop(1, `${color}00`);
    this.context.fillStyle = gradient;
    this.context.fillRect(x - radius, y - radius, 2 * radius, 2 * radius);
  }

  drawText(text: string, [x, y]: Point, style: TextStyle): void {
    const { size, color, font = 'Sans', align = 'center', maxWidth = Infinity } = style;
    this.context.font = `${size}px Demo${font}, DemoSans`;
    const fittedSize = Math.floor(size * Math.min(1, maxWidth / this.context.measureText(text).width));
    this.context.font = `${fittedSize}px Demo${font}, DemoSans`;
    this.context.textAlign = align;
    this.context.fillStyle = color;
    // Han glyphs are centred 0.38 em above the alphabetic baseline.
    this.context.fillText(text, x, y + fittedSize * 0.38);
  }

  async drawEmoji(codePoints: string, [x, y]: Point, size: number): Promise<void> {
    const image = await loadEmoji(codePoints);
    this.context.imageSmoothingQuality = 'medium';
    this.context.drawImage(image, x - size / 2, y - size / 2, size, size);
  }

  /** Draws an emoji whose base rests at the point, with a contact shadow. */
  async drawStandingEmoji(codePoints: string, [x, y]: Point, size: number): Promise<void> {
    this.fillEllipse([x, y], size * 0.34, size * 0.05, '#00000022');
    await this.drawEmoji(codePoints, [x, y - size * 0.44], size);
  }

  /** Flips everything drawn after this call horizontally. */
  mirrorHorizontally(): void {
    this.context.translate(this.context.canvas.width, 0);
    this.context.scale(-1, 1);
  }

  encodeJpeg(): Promise<Buffer> {
    return this.context.canvas.encode('jpeg', JPEG_QUALITY);
  }

  private tracePoints(points: Point[]): void {
    this.context.beginPath();
    points.forEach((point) => this.context.lineTo(...point));
  }

  private strokePath(color: string, lineWidth: number): void {
    this.context.strokeStyle = color;
    this.context.lineWidth = lineWidth;
    this.context.lineCap = 'round';
    this.context.lineJoin = 'round';
    this.context.stroke();
  }

  private fillPath(fill: Fill, top: number, bottom: number): void {
    if (typeof fill === 'string') {
      this.context.fillStyle = fill;
    } else {
      const gradient = this.context.createLinearGradient(0, top, 0, bottom);
      fill.forEach((color, index) => gradient.addColorStop(index / (fill.length - 1), color));
      this.context.fillStyle = gradient;
    }
    this.context.fill();
  }
}
