import type { Schemas } from '@jianlin/api-schema';

import { formatCoordinates, parseCoordinates } from '@/utils/coordinates';

export interface AttractionFormValues extends Omit<Schemas['AttractionFields'], 'location'> {
  location: string;
  photos: { images: Schemas['Image'][]; credit: string }[];
}

export const EMPTY_FORM_VALUES: Partial<AttractionFormValues> = {
  aliases: [],
  tags: [],
  photos: [],
  details: { intro: '', tips: [] },
  lighting: 'day',
  sortOrder: 1000,
  hidden: false,
};

export function toFormValues(attraction: Schemas['AdminAttraction']): AttractionFormValues {
  return {
    ...attraction,
    location: formatCoordinates(attraction.location),
    photos: attraction.photos.map(({ image, credit }) => ({ images: [image], credit })),
  };
}

export function toAttractionInput(values: AttractionFormValues): Schemas['AttractionInput'] {
  return {
    ...values,
    location: parseCoordinates(values.location),
    photos: values.photos.flatMap(({ images, credit }) => images.map(({ id }) => ({ imageId: id, credit }))),
  };
}
