import type { Schemas } from '@jianlin/api-schema';
import { z } from 'zod';

import { buildTextSchema, imagesSchema, toFormImages } from '@/components';

import type { GuidePresets } from '../editor-routes';
import { SECTION_IDS } from '../guide-sections';
import { TYPE_IDS } from '../guide-types';

export const MAX_TITLE_LENGTH = 50;
export const MAX_BODY_LENGTH = 5000;
export const MAX_IMAGE_COUNT = 9;

export const guideSchema = z.object({
  type: z.enum(TYPE_IDS),
  title: buildTextSchema('标题', 4, MAX_TITLE_LENGTH),
  body: buildTextSchema('正文', 10, MAX_BODY_LENGTH),
  section: z.string().nullable().pipe(z.enum(SECTION_IDS, '请选择板块')),
  /** Null is nationwide. */
  city: z.custom<Schemas['CityID']>().nullable(),
  images: imagesSchema,
});

type GuideValues = z.input<typeof guideSchema>;

/** `presets` come from the URL, so a value that is not known is ignored. */
export function buildNewGuideValues(presets: GuidePresets, city: Schemas['CityID']): GuideValues {
  return {
    type: TYPE_IDS.find((type) => type === presets.type) ?? 'experience',
    title: '',
    body: '',
    section: SECTION_IDS.find((section) => section === presets.section) ?? null,
    city,
    images: [],
  };
}

export function toGuideValues({ type, title, body, section, city, images }: Schemas['Guide']): GuideValues {
  return { type, title, body, section, city: city ?? null, images: toFormImages(images) };
}

export function toGuideInput({
  city,
  images,
  ...values
}: z.output<typeof guideSchema>): Schemas['GuideInput'] {
  return { ...values, city: city ?? undefined, imageIds: images };
}
