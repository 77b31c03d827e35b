import type { Schemas } from '@jianlin/api-schema';
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { readData } from '@/services/api-client';
import { type PagedQuery, usePagedQuery } from '@/services/paged-query';
import { TRANSIENT_QUERY_OPTIONS } from '@/services/query-client';
import { useApiClient } from '@/services/services-context';

interface SimilarShopParams {
  name: string;
  city: Schemas['CityID'];
  phone?: string;
}

/** A form never opens on cached data: submitting an outdated profile would undo later changes. */
const FORM_QUERY_OPTIONS = { ...TRANSIENT_QUERY_OPTIONS, gcTime: 0 };

export function useMyShopsQuery(): UseQueryResult<Schemas['ShopList']> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['shops', 'owned'],
    queryFn: ({ signal }) => readData(api.GET('/me/shops', { signal })),
    staleTime: 0,
  });
}

export function useApplicationListQuery(): PagedQuery<Schemas['ShopApplicationPage']> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: ['shops', 'applications'],
    fetchPage: (cursor, signal) =>
      api.GET('/me/shop-applications', { params: { query: { cursor } }, signal }),
    staleTime: 0,
  });
}

export function useClaimQuery(id: string): UseQueryResult<Schemas['ShopClaim']> {
  const api = useApiClient();
  return useQuery({
    ...FORM_QUERY_OPTIONS,
    queryKey: ['shops', 'claim', id],
    queryFn: ({ signal }) => readData(api.GET('/me/shops/{id}/claim', { params: { path: { id } }, signal })),
  });
}

export function useEditQuery(id: string): UseQueryResult<Schemas['ShopEdit']> {
  const api = useApiClient();
  return useQuery({
    ...FORM_QUERY_OPTIONS,
    queryKey: ['shops', 'edit', id],
    queryFn: ({ signal }) => readData(api.GET('/me/shops/{id}/edit', { params: { path: { id } }, signal })),
  });
}

/** The API takes a whole profile, so `changes` are applied to the current one, which staff may have corrected. */
export function useEditMutation(
  id: string,
): UseMutationResult<unknown, Error, Partial<Schemas['ShopProfile']>> {
  const api = useApiClient();
  const params = { path: { id } };
  return useMutation({
    async mutationFn(changes) {
      const { profile } = await readData(api.GET('/me/shops/{id}/edit', { params }));
      return api.PUT('/me/shops/{id}/edit', { params, body: { ...profile, ...changes } });
    },
  });
}

export function useOnboardingQuery(id: string): UseQueryResult<Schemas['ShopOnboarding']> {
  const api = useApiClient();
  return useQuery({
    ...FORM_QUERY_OPTIONS,
    queryKey: ['shops', 'onboarding', id],
    queryFn: ({ signal }) =>
      readData(api.GET('/me/shop-onboardings/{id}', { params: { path: { id } }, signal })),
  });
}

export function useSimilarShopsQuery(query: SimilarShopParams): UseQueryResult<Schemas['ShopList']> {
  const api = useApiClient();
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['shops', 'similar', query],
    queryFn: ({ signal }) => readData(api.GET('/me/similar-shops', { params: { query }, signal })),
    placeholderData: keepPreviousData,
  });
}

export function useDuplicateCheckMutation(): UseMutationResult<
  Schemas['ShopList'],
  Error,
  SimilarShopParams
> {
  const api = useApiClient();
  return useMutation({
    mutationFn: (query) => readData(api.GET('/me/similar-shops', { params: { query } })),
  });
}

export function useClaimSubmission(): (id: string, body: Schemas['ShopEvidence']) => Promise<unknown> {
  const api = useApiClient();
  return (id, body) => api.PUT('/me/shops/{id}/claim', { params: { path: { id } }, body });
}

export function useOnboardingSubmission(): (
  id: string,
  body: Schemas['ShopOnboardingInput'],
) => Promise<unknown> {
  const api = useApiClient();
  return (id, body) => api.PUT('/me/shop-onboardings/{id}', { params: { path: { id } }, body });
}
