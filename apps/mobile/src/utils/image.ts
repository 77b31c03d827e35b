import type { Schemas } from '@jianlin/api-schema';

/** An uploaded image, or a partner's photo, of which only the URLs are known. */
export type DisplayImage = Pick<Schemas['Image'], 'url' | 'thumbnailUrl'> & Partial<Schemas['Image']>;

/** The URL of an upload is relative to the API's origin; a partner's is absolute. */
export function resolveImageUrl(url: string, apiUrl: string): string {
  return url.startsWith('/') ? `${apiUrl}${url}` : url;
}
