import type { Schemas } from '@jianlin/api-schema';
import { z } from 'zod';

import {
  buildOptionalSchema,
  buildTextSchema,
  imagesSchema,
  phoneSchema,
  telegramSchema,
  toFormImages,
} from '@/components';
import { formatPhone } from '@/utils/phone';

import { parsePrice, parseSize } from '../amounts';
import { type Deal, PROPERTY_TYPES, type PropertyType } from '../listing';

export const MAX_DESCRIPTION_LENGTH = 2000;

const roomsSchema = z
  .object({ bedrooms: z.number(), livingRooms: z.number(), bathrooms: z.number() })
  .partial();

export type Rooms = z.infer<typeof roomsSchema>;

export const listingSchema = z
  .object({
    isWanted: z.boolean(),
    deal: z.custom<Deal>(),
    images: imagesSchema,
    title: buildTextSchema('标题', 4, 40),
    description: buildTextSchema('描述', 10, MAX_DESCRIPTION_LENGTH),
    type: z.custom<PropertyType>(),
    areaId: z.string().min(1, '请选择区域'),
    rooms: roomsSchema,
    size: buildOptionalSchema(parseSize, '请填写数字，如 52'),
    price: buildOptionalSchema(parsePrice, '请填写美元金额，不填即面议'),
    contactName: buildTextSchema('联系人', 1, 20),
    phone: phoneSchema,
    telegram: telegramSchema,
  })
  .refine(
    ({ isWanted, type, rooms }) => isWanted || !PROPERTY_TYPES[type].isHome || rooms.bedrooms !== undefined,
    {
      path: ['rooms'],
      message: '请选择卧室数量',
      // By default zod skips this check while any other field is invalid.
      when: () => true,
    },
  )
  .transform(
    ({ deal, type, areaId, rooms, size, price, images, ...fields }): Schemas['UserListingInput'] => ({
      ...fields,
      imageIds: images,
      property: {
        deal,
        type,
        areaId,
        priceUsd: price,
        sizeM2: size,
        ...(PROPERTY_TYPES[type].isHome && rooms),
      },
    }),
  );

export type ListingFormValues = z.input<typeof listingSchema>;

export function buildBlankValues(isWanted: boolean, deal: Deal): ListingFormValues {
  return {
    isWanted,
    deal,
    images: [],
    title: '',
    description: '',
    type: 'apartment',
    areaId: '',
    rooms: {},
    size: '',
    price: '',
    contactName: '',
    phone: '',
    telegram: '',
  };
}

export function toListingValues({
  summary,
  description,
  images,
  contact,
}: Schemas['UserListing']): ListingFormValues {
  const { deal, type, areaId, priceUsd, sizeM2, ...rooms } = summary.property;
  return {
    isWanted: summary.source === 'wanted',
    deal,
    images: toFormImages(images),
    title: summary.title,
    description,
    type,
    areaId,
    rooms,
    size: String(sizeM2 ?? ''),
    price: String(priceUsd ?? ''),
    contactName: contact.name,
    phone: formatPhone(contact.phone),
    telegram: contact.telegram ? `@${contact.telegram}` : '',
  };
}
