import type * as Zustand from 'zustand';

// Resets every store before each test, following zustand's testing guide.
const zustand = jest.requireActual<typeof Zustand>('zustand');
const stores: Zustand.StoreApi<unknown>[] = [];

function createTrackedStore(initializer: Zustand.StateCreator<unknown>): unknown {
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

function createStoreHook(initializer?: Zustand.StateCreator<unknown>): unknown {
  return initializer ? createTrackedStore(initializer) : createTrackedStore;
}

export { createStoreHook as create };

beforeEach(() => stores.forEach((store) => store.setState(store.getInitialState(), true)));
