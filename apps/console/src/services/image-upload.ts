import type { Schemas } from '@jianlin/api-schema';

import { api, buildFileBody, createFetch, readData } from './api-client';
import { ApiError } from './api-error';

const MAX_IMAGE_BYTES = 5 * 1024 * 1024;
const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.9;
const UPLOAD_TIMEOUT_MS = 60_000;

export async function uploadImage(file: File): Promise<Schemas['Image']> {
  if (file.size > MAX_IMAGE_BYTES) {
    throw new ApiError({
      code: 'image_too_large',
      message: `file.size must be at most ${MAX_IMAGE_BYTES}, received ${file.size}`,
    });
  }
  const jpeg = await encodeJpeg(file);
  return readData(api.POST('/me/images', { ...buildFileBody(jpeg), fetch: createFetch(UPLOAD_TIMEOUT_MS) }));
}

/** Redraws the image upright and on white, which also drops its metadata. */
async function encodeJpeg(file: File): Promise<File> {
  const bitmap = await createImageBitmap(file).catch((cause: Error) => {
    throw new ApiError({ code: 'image_format_unsupported', message: cause.message });
  });
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new File([blob], 'image.jpg', { type: blob.type });
}
