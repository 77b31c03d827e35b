import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type Integrations, useIntegrations } from '@/integrations';
import { useConnectivityStore, useIsOffline } from '@/store/connectivity.store';

import { sendRequest } from './api-client';

const PROBE_INTERVAL_MS = 5000;

/** Probes the API when the system reports a lost connection, and while offline; reloads failed queries after. */
export function useConnectivityMonitor(): void {
  const integrations = useIntegrations();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();

  useEffect(
    () =>
      integrations.subscribeToNetwork((isConnected) => {
        if (!isConnected || useConnectivityStore.getState().isOffline) probeApi(integrations);
      }),
    [integrations],
  );

  useEffect(() => {
    if (!isOffline) return;
    const timer = setInterval(() => probeApi(integrations), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [integrations, isOffline]);

  useEffect(() => {
    if (isOffline) return;
    void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
  }, [queryClient, isOffline]);
}

function probeApi(integrations: Integrations): void {
  // sendRequest records the outcome in the connectivity store; the error adds nothing.
  sendRequest(integrations, new Request(`${integrations.apiUrl}/healthz`)).catch(() => undefined);
}
