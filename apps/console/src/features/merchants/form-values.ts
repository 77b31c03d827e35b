import type { Schemas } from '@jianlin/api-schema';

import { formatCoordinates, parseCoordinates } from '@/utils/coordinates';

type Images = Schemas['Image'][];
type ConvertedField = 'location' | 'coverImageId' | 'ambienceImageIds' | 'menuImageIds' | 'products';

export interface MerchantFormValues extends Omit<Schemas['ShopProfile'], ConvertedField> {
  location: string;
  coverImages: Images;
  ambienceImages: Images;
  menuImages: Images;
  products: { name: string; priceText: string; images: Images }[];
}

export const EMPTY_FORM_VALUES: Partial<MerchantFormValues> = {
  englishName: '',
  khmerName: '',
  address: '',
  englishAddress: '',
  intro: '',
  scope: '',
  phones: [],
  coverImages: [],
  ambienceImages: [],
  menuImages: [],
  products: [],
};

export function toFormValues({ profile, images }: Schemas['AdminMerchant']): MerchantFormValues {
  const findImages = (ids: (string | undefined)[]) =>
    ids.flatMap((id) => images.find((image) => image.id === id) ?? []);
  return {
    ...profile,
    location: formatCoordinates(profile.location),
    coverImages: findImages([profile.coverImageId]),
    ambienceImages: findImages(profile.ambienceImageIds),
    menuImages: findImages(profile.menuImageIds),
    products: profile.products.map(({ imageId, ...product }) => ({
      ...product,
      images: findImages([imageId]),
    })),
  };
}

export function toProfile({
  coverImages,
  ambienceImages,
  menuImages,
  ...values
}: MerchantFormValues): Schemas['ShopProfile'] {
  return {
    ...values,
    location: parseCoordinates(values.location),
    coverImageId: coverImages[0]?.id,
    ambienceImageIds: ambienceImages.map(({ id }) => id),
    menuImageIds: menuImages.map(({ id }) => id),
    products: values.products.map(({ images, ...product }) => ({ ...product, imageId: images[0]?.id })),
  };
}
