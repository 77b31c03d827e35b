import { createCanvas } from '@napi-rs/canvas';

/** Returns a valid JPEG for a file chooser, padded to `byteCount` when that is given. */
export function buildPhotoFile(byteCount?: number): { name: string; mimeType: string; buffer: Buffer } {
  const jpeg = createCanvas(64, 48).toBuffer('image/jpeg');
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.concat([jpeg], byteCount) };
}
