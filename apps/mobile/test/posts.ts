import type { Schemas } from '@jianlin/api-schema';

export function buildPostState(overrides: Partial<Schemas['PostState']> = {}): Schemas['PostState'] {
  return {
    id: 'post-1',
    kind: 'classified',
    status: 'published',
    revision: 1,
    submittedAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}
