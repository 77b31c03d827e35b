import type { Schemas } from '@jianlin/api-schema';

import { api, readData } from '@/services/api-client';
import { type PagedQuery, usePagedQuery } from '@/services/query-hooks';

export function useReportsQuery(resolved: boolean): PagedQuery<Schemas['Report']> {
  return usePagedQuery(['reports', resolved], (cursor) =>
    readData(api.GET('/admin/reports', { params: { query: { resolved, cursor } } })),
  );
}

export function resolveReport(id: string, decision: Schemas['ReportDecision']): Promise<unknown> {
  return readData(api.POST('/admin/reports/{id}/resolve', { params: { path: { id } }, body: decision }));
}
