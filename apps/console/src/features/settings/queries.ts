import type { Schemas } from '@jianlin/api-schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, readData } from '@/services/api-client';

export function usePinnedTermsQuery(): UseQueryResult<Schemas['SearchTerms']> {
  return useQuery({
    queryKey: ['pinned-terms'],
    queryFn: () => readData(api.GET('/admin/pinned-search-terms')),
  });
}

export function savePinnedTerms(body: Schemas['SearchTerms']): Promise<unknown> {
  return readData(api.PUT('/admin/pinned-search-terms', { body }));
}

export function useSupportChannelsQuery(): UseQueryResult<Schemas['SupportChannelList']> {
  return useQuery({ queryKey: ['support-channels'], queryFn: () => readData(api.GET('/support-channels')) });
}

export function saveSupportChannels(body: Schemas['SupportChannelList']): Promise<unknown> {
  return readData(api.PUT('/admin/support-channels', { body }));
}
