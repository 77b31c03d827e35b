import { useEffect } from 'react';

import { type Integrations, type KeyValueStorage, useIntegrations } from '@/integrations';
import { useIsOffline } from '@/store/connectivity.store';

import { sendRequest } from './api-client';

/** Tokens of ended sessions that the server may still accept. They are only ever sent to be revoked. */
const PENDING_TOKENS_KEY = 'tokens-pending-revocation';

/** Revokes `token` on the server: now, or through `useRevocationRetry` if the request fails. */
export function revokeToken(integrations: Integrations, token: string): void {
  const { secureStorage } = integrations;
  writePendingTokens(secureStorage, [...readPendingTokens(secureStorage), token]);
  void revokePendingTokens(integrations);
}

/** Repeats failed revocations at launch and whenever the API becomes reachable. Mount it once. */
export function useRevocationRetry(): void {
  const integrations = useIntegrations();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isOffline) void revokePendingTokens(integrations);
  }, [integrations, isOffline]);
}

async function revokePendingTokens(integrations: Integrations): Promise<void> {
  const { apiUrl, secureStorage } = integrations;
  for (const token of readPendingTokens(secureStorage)) {
    // The API client would replace the header with the token of a session that started since.
    const request = new Request(`${apiUrl}/api/v1/me/session`, {
      method: 'DELETE',
      headers: { Authorization: `Bearer ${token}` },
    });
    const response = await sendRequest(integrations, request).catch(() => undefined);
    if (response?.ok || response?.status === 401) {
      const remainingTokens = readPendingTokens(secureStorage).filter((pending) => pending !== token);
      writePendingTokens(secureStorage, remainingTokens);
    }
  }
}

function readPendingTokens(secureStorage: KeyValueStorage): string[] {
  return JSON.parse(secureStorage.getItem(PENDING_TOKENS_KEY) ?? '[]') as string[];
}

function writePendingTokens(secureStorage: KeyValueStorage, tokens: string[]): void {
  secureStorage.setItem(PENDING_TOKENS_KEY, JSON.stringify(tokens));
}
