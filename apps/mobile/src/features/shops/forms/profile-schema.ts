import type { Schemas } from '@jianlin/api-schema';
import { z } from 'zod';

import { buildTextSchema, imagesSchema, phoneSchema } from '@/components';
import type { Coordinates } from '@/utils/geo';
import { formatPhone } from '@/utils/phone';

import { selectFormImages } from './select-images';

export const MAX_INTRO_LENGTH = 2000;

const EMPTY_PROFILE: Schemas['ShopProfile'] = {
  name: '',
  englishName: '',
  khmerName: '',
  categoryId: '',
  areaId: '',
  address: '',
  englishAddress: '',
  phones: [],
  intro: '',
  scope: '',
  ambienceImageIds: [],
  menuImageIds: [],
  products: [],
};

const productSchema = z
  .object({
    name: buildTextSchema('商品名称', 1, 60),
    priceText: buildTextSchema('价格', 0, 30),
    image: imagesSchema,
  })
  .transform(({ image: [imageId], ...texts }) => ({ ...texts, imageId }));

export const profileSchema = z
  .object({
    name: buildTextSchema('店名', 1, 200),
    englishName: buildTextSchema('英文名', 0, 200),
    khmerName: buildTextSchema('高棉文名', 0, 200),
    categoryId: z.string().min(1, '请选择行业'),
    phones: z.array(phoneSchema),
    areaId: z.string().min(1, '请选择区域'),
    address: buildTextSchema('地址', 1, 300),
    englishAddress: buildTextSchema('英文地址', 0, 300),
    location: z.custom<Coordinates>().nullable(),
    hours: z.custom<Schemas['WeeklyHours']>().nullable(),
    scope: buildTextSchema('经营范围', 0, 500),
    intro: buildTextSchema('简介', 0, MAX_INTRO_LENGTH),
    cover: imagesSchema,
    ambienceImages: imagesSchema,
    menuImages: imagesSchema,
    products: z.array(productSchema),
  })
  .transform(({ location, hours, cover, ambienceImages, menuImages, ...fields }): Schemas['ShopProfile'] => ({
    ...fields,
    location: location ?? undefined,
    hours: hours ?? undefined,
    coverImageId: cover[0],
    ambienceImageIds: ambienceImages,
    menuImageIds: menuImages,
  }));

export type ProfileValues = z.input<typeof profileSchema>;

export function toProfileValues(profile = EMPTY_PROFILE, images: Schemas['Image'][] = []): ProfileValues {
  const {
    location = null,
    hours = null,
    phones,
    coverImageId,
    ambienceImageIds,
    menuImageIds,
    products,
    ...texts
  } = profile;
  return {
    ...texts,
    location,
    hours,
    phones: phones.length > 0 ? phones.map(formatPhone) : [''],
    cover: selectFormImages(images, [coverImageId]),
    ambienceImages: selectFormImages(images, ambienceImageIds),
    menuImages: selectFormImages(images, menuImageIds),
    products: products.map(({ imageId, ...product }) => ({
      ...product,
      image: selectFormImages(images, [imageId]),
    })),
  };
}
