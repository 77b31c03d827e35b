import path from 'node:path';

import { createCanvas } from '@napi-rs/canvas';
import type { FileChooser, Page } from '@playwright/test';

import { findButton } from './app';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment';

/** Returns a valid JPEG for a file chooser, padded to `byteCount` when that is given. */
export function buildPhotoFile(byteCount?: number): { name: string; mimeType: string; buffer: Buffer } {
  const jpeg = createCanvas(64, 48).toBuffer('image/jpeg');
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.concat([jpeg], byteCount) };
}

export function listDemoPictures(...names: string[]): string[] {
  return names.map((name) => path.join(ROOT_DIRECTORY, `.local/demo-images/${name}.jpg`));
}

/** Adds files to the image field `label`, through the file chooser that is the preview's photo library. */
export async function pickImages(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
  label = '照片',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, `添加${label}`).click();
  await (await fileChooser).setFiles(files);
}
