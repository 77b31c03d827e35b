import type { Schemas } from '@jianlin/api-schema';

import { type FormImage, toFormImages } from '@/components';

/** Returns the form value for the images that `ids` name, in the order of `ids`. */
export function selectFormImages(images: Schemas['Image'][], ids: (string | undefined)[]): FormImage[] {
  return toFormImages(ids.flatMap((id) => images.find((image) => image.id === id) ?? []));
}
