import type { Schemas } from '@jianlin/api-schema';
import { z } from 'zod';

/** One image of a form. It is plain data, so that a draft can store it at any stage of its upload. */
export interface FormImage {
  key: string;
  /** The re-encoded file on this phone. An image of an existing post has none. */
  localUri?: string;
  /** Set once the server has the image. */
  uploaded?: Schemas['Image'];
  /** Tells the user why the last upload failed. */
  failureMessage?: string;
}

/** Validates the value of an `ImagesField` and outputs its image ids. */
export const imagesSchema = z
  .array(z.custom<FormImage>())
  .refine((images) => images.every((image) => !image.failureMessage), '有图片上传失败，请重试或删除')
  .refine((images) => images.every((image) => image.uploaded), '图片还在上传，请稍等')
  .transform((images) => images.flatMap((image) => image.uploaded?.id ?? []));

export function toFormImages(images: Schemas['Image'][]): FormImage[] {
  return images.map((image) => ({ key: image.id, uploaded: image }));
}
