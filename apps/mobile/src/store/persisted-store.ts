import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

import type { KeyValueStorage } from '@/integrations';

interface PersistedStoreOptions<State> extends Pick<PersistOptions<State>, 'name' | 'version' | 'migrate'> {
  /** A private store returns to its initial state when the session ends. */
  isPrivate?: boolean;
}

const persistedStores: { isPrivate: boolean; rehydrate: () => void; reset: () => void }[] = [];
let deviceStorage: KeyValueStorage | undefined;

/** Creates a zustand store that is kept on the phone. A change of its shape needs `version` and `migrate`. */
export function createPersistedStore<State extends object>(
  initialState: State,
  { isPrivate = false, ...options }: PersistedStoreOptions<State>,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      version: 1,
      ...options,
      storage: createJSONStorage(() => ({
        getItem: (key) => deviceStorage?.getItem(key) ?? null,
        setItem: (key, value) => deviceStorage?.setItem(key, value),
        removeItem: (key) => deviceStorage?.removeItem(key),
      })),
      merge: (storedState) => ({ ...initialState, ...(storedState as Partial<State> | undefined) }),
    }),
  );
  persistedStores.push({
    isPrivate,
    rehydrate: store.persist.rehydrate,
    reset: () => store.setState(initialState, true),
  });
  return store;
}

/** Loads every persisted store from `storage`, synchronously. Runs once, before the first screen renders. */
export function connectPersistedStores(storage: KeyValueStorage): void {
  deviceStorage = storage;
  persistedStores.forEach((store) => store.rehydrate());
}

export function resetPrivateStores(): void {
  persistedStores.filter((store) => store.isPrivate).forEach((store) => store.reset());
}
