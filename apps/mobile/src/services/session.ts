import type { Query, QueryClient } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';

import type { Integrations } from '@/integrations';
import { resetPrivateStores } from '@/store/persisted-store';
import { useSessionStore } from '@/store/session.store';

const TOKEN_KEY = 'session-token';
const INSTALLATION_ID_KEY = 'installation-id';

export interface Session {
  /** Random, and the same until the app is reinstalled. */
  installationId: string;
  start(token: string): void;
  /** Signs out on this phone and erases what it holds of the member. Needs no network. */
  end(): void;
}

/** Loads the stored token into the session store. */
export function restoreSession(
  { storage, secureStorage, system }: Integrations,
  queryClient: QueryClient,
  persister: Persister,
): Session {
  const storedInstallationId = storage.getItem(INSTALLATION_ID_KEY);
  const installationId = storedInstallationId ?? system.generateUuid();
  if (!storedInstallationId) {
    // The iOS keychain outlives an uninstall, so a token found on first launch is a previous installation's.
    secureStorage.removeItem(TOKEN_KEY);
    storage.setItem(INSTALLATION_ID_KEY, installationId);
  }
  useSessionStore.setState({ token: storedInstallationId ? secureStorage.getItem(TOKEN_KEY) : null });

  return {
    installationId,
    start(token) {
      secureStorage.setItem(TOKEN_KEY, token);
      useSessionStore.setState({ token });
      void queryClient.invalidateQueries({ predicate: dependsOnViewer });
    },
    end() {
      secureStorage.removeItem(TOKEN_KEY);
      useSessionStore.setState({ token: null });
      resetPrivateStores();
      queryClient.getMutationCache().clear();
      void queryClient.resetQueries({ predicate: dependsOnViewer });
      void persister.removeClient();
    },
  };
}

/** Public responses vary by viewer too: unmasked phones, own pending posts, blocked authors. */
export function dependsOnViewer(query: Query): boolean {
  return !query.meta?.isReferenceData;
}
