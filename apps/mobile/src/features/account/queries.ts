import type { Schemas } from '@jianlin/api-schema';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { showToast } from '@/design-system';
import { useIntegrations } from '@/integrations';
import { ACCOUNT_QUERY_KEY } from '@/services/account';
import { readData } from '@/services/api-client';
import { isNotFound } from '@/services/api-error';
import { getErrorMessage } from '@/services/error-messages';
import { TRANSIENT_QUERY_OPTIONS } from '@/services/query-client';
import { useApiClient, useSession } from '@/services/services-context';
import { revokeToken } from '@/services/token-revocation';
import { useIsSignedIn, useSessionStore } from '@/store/session.store';

const DEVICES_QUERY_KEY = ['account', 'devices'];
const NICKNAME_QUERY_KEY = ['account', 'nickname-change'];

/** Stays idle for a visitor. */
export function useDevicesQuery(): UseQueryResult<Schemas['Device'][]> {
  const api = useApiClient();
  return useQuery({
    queryKey: DEVICES_QUERY_KEY,
    queryFn: async ({ signal }) => (await readData(api.GET('/me/devices', { signal }))).items,
    enabled: useIsSignedIn(),
    staleTime: 0,
  });
}

export function useRevokeDeviceMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => api.DELETE('/me/devices/{id}', { params: { path: { id } } }),
    onSettled(_, error) {
      // A device that has signed itself out is as the user wants it.
      showToast(error && !isNotFound(error) ? getErrorMessage(error) : '已移除');
      return queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY });
    },
  });
}

/** Returns the function that signs out at once. Offline, the server is told when it is reachable again. */
export function useSignOut(): () => void {
  const integrations = useIntegrations();
  const session = useSession();
  return () => {
    const { token } = useSessionStore.getState();
    if (token) revokeToken(integrations, token);
    session.end();
  };
}

export function useNicknameChangeQuery(): UseQueryResult<Schemas['NicknameStatus']> {
  const api = useApiClient();
  return useQuery({
    queryKey: NICKNAME_QUERY_KEY,
    queryFn: ({ signal }) => readData(api.GET('/me/nickname-change', { signal })),
  });
}

export function useNicknameMutation(): UseMutationResult<unknown, Error, { nickname: string }> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.PUT('/me/nickname-change', { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NICKNAME_QUERY_KEY }),
  });
}

export function useReauthenticationMutation(): UseMutationResult<
  unknown,
  Error,
  Schemas['Reauthentication']
> {
  const api = useApiClient();
  return useMutation({ mutationFn: (body) => api.POST('/me/reauthentication', { body }) });
}

export function usePhoneBindingMutation(): UseMutationResult<unknown, Error, Schemas['PhoneBinding']> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.PUT('/me/phone', { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
  });
}

export function useEmailBindingMutation(): UseMutationResult<unknown, Error, Schemas['EmailBinding']> {
  const api = useApiClient();
  return useMutation({ mutationFn: (body) => api.POST('/me/email-bindings', { body }) });
}

export function usePasswordMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (password) => api.PUT('/me/password', { body: { password } }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY }),
  });
}

export function useDeletionSummaryQuery(): UseQueryResult<Schemas['DeletionSummary']> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['account', 'deletion-summary'],
    queryFn: ({ signal }) => readData(api.GET('/me/deletion', { signal })),
    staleTime: 0,
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

export function useDeletionMutation(): UseMutationResult<unknown, Error, Schemas['DeletionRequest']> {
  const api = useApiClient();
  const session = useSession();
  return useMutation({
    mutationFn: (body) => api.POST('/me/deletion', { body }),
    onSuccess: () => session.end(),
  });
}
