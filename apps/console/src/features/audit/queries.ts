import type { Schemas } from '@jianlin/api-schema';

import { api, readData } from '@/services/api-client';
import { type PagedQuery, usePagedQuery } from '@/services/query-hooks';

export function useAuditEntriesQuery(filters: {
  actorId?: string;
  targetId?: string;
}): PagedQuery<Schemas['AuditEntry']> {
  return usePagedQuery(['audit-entries', filters], (cursor) =>
    readData(api.GET('/admin/audit-entries', { params: { query: { ...filters, cursor } } })),
  );
}
