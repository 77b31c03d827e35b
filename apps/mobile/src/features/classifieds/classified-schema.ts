import type { Schemas } from '@jianlin/api-schema';
import { z } from 'zod';

import {
  buildTextSchema,
  imagesSchema,
  optionalPhoneSchema,
  telegramSchema,
  toFormImages,
} from '@/components';
import { formatPhone } from '@/utils/phone';

export const MAX_BODY_LENGTH = 2000;

const commonFields = {
  city: z.custom<Schemas['CityID']>(),
  images: imagesSchema,
  title: buildTextSchema('标题', 4, 40),
  body: buildTextSchema('描述', 10, MAX_BODY_LENGTH),
  phone: optionalPhoneSchema,
  telegram: telegramSchema,
};

const jobSchema = z.object({
  ...commonFields,
  category: z.literal('job'),
  employer: buildTextSchema('招聘单位', 2, 40),
  workplace: buildTextSchema('工作地点', 4, 80),
  priceText: buildTextSchema('薪资', 1, 30),
});

/** The job fields keep their text while the user tries another category; the server ignores them. */
const goodsSchema = z.object({
  ...commonFields,
  category: z.enum(['secondhand', 'wanted']),
  employer: z.string(),
  workplace: z.string(),
  priceText: buildTextSchema('价格', 0, 30),
});

export const classifiedSchema = z
  .discriminatedUnion('category', [jobSchema, goodsSchema])
  .refine(({ phone, telegram }) => phone ?? telegram, {
    path: ['phone'],
    message: '电话和 Telegram 至少填一个',
  })
  .transform(({ images, ...fields }): Schemas['ClassifiedInput'] => ({ ...fields, imageIds: images }));

/** A saved classified, or the category and city of a new one. */
export type InitialClassified = Pick<Schemas['Classified'], 'category' | 'city'> &
  Partial<Schemas['Classified']>;

export function toClassifiedValues(classified: InitialClassified): z.input<typeof classifiedSchema> {
  const {
    category,
    city,
    images = [],
    title = '',
    body = '',
    employer = '',
    workplace = '',
    priceText = '',
    phone = '',
    telegram = '',
  } = classified;
  return {
    category,
    city,
    images: toFormImages(images),
    title,
    body,
    employer,
    workplace,
    priceText,
    phone: formatPhone(phone),
    telegram,
  };
}
