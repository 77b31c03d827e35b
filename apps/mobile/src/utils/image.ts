import type { Schemas } from '@jianlin/api-schema';

/** An uploaded image, or a partner's photo, of which only the URLs are known. */
export type DisplayImage = Pick<Schemas['Image'], 'url' | 'thumbnailUrl'> & Partial<Schemas['Image']>;

/** The URL of an upload is relative to the API's origin; a partner's is absolute. */
function isUploadUrl(url: string): boolean {
  return url.startsWith('/');
}

/** Identifies an image with or without its `id`, and whatever the signature in an upload's URL. */
export function getImageKey({ url }: DisplayImage): string {
  return isUploadUrl(url) ? url.replace(/\?.*/, '') : url;
}

export function resolveImageUrl(url: string, apiUrl: string): string {
  return isUploadUrl(url) ? `${apiUrl}${url}` : url;
}
