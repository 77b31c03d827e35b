import type { Schemas } from '@jianlin/api-schema';

import { api, readData } from '@/services/api-client';
import { type PagedQuery, usePagedQuery } from '@/services/query-hooks';

export function useFeedbackQuery(handled: boolean): PagedQuery<Schemas['Feedback']> {
  return usePagedQuery(['feedback', handled], (cursor) =>
    readData(api.GET('/admin/feedback', { params: { query: { handled, cursor } } })),
  );
}

export function toggleFeedbackStatus({ id, handled }: Schemas['Feedback']): Promise<unknown> {
  return readData(
    api.PUT('/admin/feedback/{id}/status', { params: { path: { id } }, body: { handled: !handled } }),
  );
}
