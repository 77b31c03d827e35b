import type { Schemas } from '@jianlin/api-schema';

export function buildPostState(overrides: Partial<Schemas['PostState']> = {}): Schemas['PostState'] {
  return {
    id: 'post-1',
    kind: 'classified',
    status: 'published',
    revision: 1,
    submittedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildUploadedImage(id: string): Schemas['Image'] {
  const url = `/api/v1/images/${id}/display?signature=test`;
  return { id, url, thumbnailUrl: url, width: 1600, height: 1200, placeholderColor: '#c8a27a' };
}
