import type { Schemas } from '@jianlin/api-schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, readData } from '@/services/api-client';

export function usePinnedTermsQuery(): UseQueryResult<Schemas['PinnedSearchTerms']> {
  return useQuery({
    queryKey: ['pinned-terms'],
    queryFn: () => readData(api.GET('/admin/pinned-search-terms')),
  });
}

export function savePinnedTerms(body: Schemas['SearchTerms'], baseVersion: string): Promise<unknown> {
  return readData(api.PUT('/admin/pinned-search-terms', { params: { query: { baseVersion } }, body }));
}

export function useSupportChannelsQuery(): UseQueryResult<Schemas['SupportChannelSettings']> {
  return useQuery({ queryKey: ['support-channels'], queryFn: () => readData(api.GET('/support-channels')) });
}

export function saveSupportChannels(
  body: Schemas['SupportChannelList'],
  baseVersion: string,
): Promise<unknown> {
  return readData(api.PUT('/admin/support-channels', { params: { query: { baseVersion } }, body }));
}
