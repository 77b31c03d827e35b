import type { Schemas } from '@jianlin/api-schema';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { CountryCode } from 'libphonenumber-js/max';
import { Platform } from 'react-native';

import { useIntegrations } from '@/integrations';
import { ACCOUNT_QUERY_KEY } from '@/services/account';
import { readData } from '@/services/api-client';
import { useApiClient, useSession } from '@/services/services-context';

import { orderRegions } from './regions';

type Credentials = Omit<Schemas['PhoneSignIn'], 'device'> | Omit<Schemas['EmailSignIn'], 'device'>;

/** The regions that can receive an SMS code. Empty when the server offers email only. */
export function useSmsRegionsQuery(): UseQueryResult<CountryCode[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['sign-in', 'sms-regions'],
    queryFn: async ({ signal }) =>
      orderRegions((await readData(api.GET('/auth/options', { signal }))).smsRegions),
    meta: { isReferenceData: true },
  });
}

export function useSmsCodeMutation(): UseMutationResult<Schemas['SmsCodeReceipt'], Error, string> {
  const api = useApiClient();
  return useMutation({ mutationFn: (phone) => readData(api.POST('/auth/sms-codes', { body: { phone } })) });
}

/** Starts the session on success. */
export function useSignInMutation(): UseMutationResult<Schemas['Session'], Error, Credentials> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const session = useSession();
  const device: Schemas['DeviceRegistration'] = {
    installationId: session.installationId,
    name: useIntegrations().deviceName,
    platform: Platform.OS === 'android' ? 'android' : 'ios',
  };
  return useMutation({
    mutationFn: (credentials: Credentials) =>
      'phone' in credentials
        ? readData(api.POST('/auth/phone-sessions', { body: { ...credentials, device } }))
        : readData(api.POST('/auth/email-sessions', { body: { ...credentials, device } })),
    onSuccess({ token, account }) {
      session.start(token);
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
    },
  });
}

export function useSignUpMutation(): UseMutationResult<unknown, Error, Schemas['EmailSignUp']> {
  const api = useApiClient();
  return useMutation({ mutationFn: (body) => api.POST('/auth/sign-ups', { body }) });
}

export function usePasswordResetMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApiClient();
  return useMutation({ mutationFn: (email) => api.POST('/auth/password-resets', { body: { email } }) });
}
