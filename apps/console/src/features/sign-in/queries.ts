import type { Schemas } from '@jianlin/api-schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, readData } from '@/services/api-client';
import { ApiError } from '@/services/api-error';
import { endSession, getInstallationId, startSession } from '@/services/session';

export type Credentials = Pick<Schemas['EmailSignIn'], 'email' | 'password'>;

export async function signIn(credentials: Credentials): Promise<void> {
  const device = { installationId: getInstallationId(), name: '运营后台', platform: 'web' } as const;
  const { token, account } = await readData(
    api.POST('/auth/email-sessions', { body: { ...credentials, device } }),
  );
  if (account.role !== 'moderator') {
    await api.DELETE('/me/session', { headers: { Authorization: `Bearer ${token}` } });
    throw new ApiError({ code: 'forbidden', message: `role must be moderator, received ${account.role}` });
  }
  startSession(token);
}

/** Ends the session in this browser even if the server is unreachable. */
export async function signOut(): Promise<void> {
  await api.DELETE('/me/session').finally(endSession);
}

export function useAccountQuery(): UseQueryResult<Schemas['Account']> {
  return useQuery({
    queryKey: ['account'],
    queryFn: () => readData(api.GET('/me/account')),
    staleTime: 'static',
  });
}
