import { createPersistedStore } from '@/store/persisted-store';

import type { Favorite } from './favorite';

/** What a visitor has saved. Signing in moves it to the account. */
export const useVisitorFavoritesStore = createPersistedStore<{ favorites: Favorite[] }>(
  { favorites: [] },
  { name: 'visitor-favorites' },
);

export function useVisitorFavorites(): Favorite[] {
  return useVisitorFavoritesStore((state) => state.favorites);
}
