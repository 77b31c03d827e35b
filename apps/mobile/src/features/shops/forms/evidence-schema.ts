import type { Schemas } from '@jianlin/api-schema';
import { z } from 'zod';

import { buildTextSchema, imagesSchema, phoneSchema } from '@/components';
import { formatPhone } from '@/utils/phone';

import { selectFormImages } from './select-images';

export const MAX_NOTE_LENGTH = 300;

const EMPTY_EVIDENCE: Schemas['ShopEvidence'] = { contactName: '', contactPhone: '', note: '', imageIds: [] };

export const evidenceSchema = z
  .object({
    images: imagesSchema.refine((ids) => ids.length > 0, '请至少上传一张证明材料'),
    contactName: buildTextSchema('姓名', 1, 30),
    contactPhone: phoneSchema,
    note: buildTextSchema('补充说明', 0, MAX_NOTE_LENGTH),
  })
  .transform(({ images, ...texts }): Schemas['ShopEvidence'] => ({ ...texts, imageIds: images }));

export type EvidenceValues = z.input<typeof evidenceSchema>;

export function toEvidenceValues(
  { imageIds, ...texts } = EMPTY_EVIDENCE,
  images: Schemas['Image'][] = [],
): EvidenceValues {
  return {
    ...texts,
    contactPhone: formatPhone(texts.contactPhone),
    images: selectFormImages(images, imageIds),
  };
}
