import type { Schemas } from '@jianlin/api-schema';
import { z } from 'zod';

import { buildTextSchema, imagesSchema, toFormImages } from '@/components';

export const MAX_TEXT_LENGTH = 500;
export const MAX_IMAGE_COUNT = 9;

export const STAR_LABELS: Record<number, string> = { 1: '很差', 2: '较差', 3: '一般', 4: '满意', 5: '超赞' };

export const reviewSchema = z.object({
  stars: z.number().min(1, '请点亮星星打分'),
  text: buildTextSchema('评价', 4, MAX_TEXT_LENGTH),
  images: imagesSchema,
});

export function buildReviewValues(review: Schemas['Review'] | undefined): z.input<typeof reviewSchema> {
  if (!review) return { stars: 0, text: '', images: [] };
  return { stars: review.stars, text: review.text, images: toFormImages(review.images) };
}
