import { focusManager, type QueryClient, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { showToast } from '@/design-system';
import { type Integrations, useIntegrations } from '@/integrations';
import { createApiClient } from '@/services/api-client';
import { useConnectivityMonitor } from '@/services/connectivity-monitor';
import { useLocationCacheCleanup } from '@/services/location-request';
import { createQueryClient } from '@/services/query-client';
import { createPersistOptions, type PersistOptions } from '@/services/query-persistence';
import { type Services, ServicesContext } from '@/services/services-context';
import { restoreSession } from '@/services/session';
import { useRevocationRetry } from '@/services/token-revocation';
import { updateClock } from '@/store/clock.store';
import { connectPersistedStores } from '@/store/persisted-store';
import { discardExpiredLocation } from '@/store/user-location.store';
import { MINUTE_MS } from '@/utils/time';

interface StartedServices extends Services {
  queryClient: QueryClient;
  persistOptions: PersistOptions;
}

export function ServicesProvider({ children }: PropsWithChildren): ReactElement {
  const integrations = useIntegrations();
  const [services] = useState(() => startServices(integrations));
  return (
    <ServicesContext value={services}>
      <PersistQueryClientProvider client={services.queryClient} persistOptions={services.persistOptions}>
        <RestoredCacheGate>
          <BackgroundEffects />
          {children}
        </RestoredCacheGate>
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}

/** Without the gate, the first screen would render with skeletons and then again with the cached data. */
function RestoredCacheGate({ children }: PropsWithChildren): ReactNode {
  return useIsRestoring() ? null : children;
}

function startServices(integrations: Integrations): StartedServices {
  connectPersistedStores(integrations.storage);
  applyCurrentTime();
  const queryClient = createQueryClient();
  const persistOptions = createPersistOptions(integrations.storage);
  const session = restoreSession(integrations, queryClient, persistOptions.persister);
  const api = createApiClient(integrations, () => {
    session.end();
    showToast('登录已失效，请重新登录');
  });
  return { api, session, queryClient, persistOptions };
}

function applyCurrentTime(): void {
  updateClock();
  discardExpiredLocation();
}

function BackgroundEffects(): null {
  useConnectivityMonitor();
  useLocationCacheCleanup();
  useRevocationRetry();

  useEffect(() => {
    const timer = setInterval(applyCurrentTime, MINUTE_MS / 2);
    const subscription = AppState.addEventListener('change', (state) => {
      applyCurrentTime();
      focusManager.setFocused(state === 'active');
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return null;
}
