import { useEffect } from 'react';

import { showToast } from '@/design-system';
import { useIsOffline } from '@/store/connectivity.store';
import { useIsSignedIn } from '@/store/session.store';

import { useFavoritesMergeMutation } from './queries';
import { useVisitorFavoritesStore } from './visitor-favorites.store';

/** Moves a visitor's favorites to the account after sign-in. What does not arrive is sent again later. */
export function useVisitorFavoritesMerge(): void {
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const { mutate: mergeFavorites } = useFavoritesMergeMutation();

  useEffect(() => {
    const { favorites } = useVisitorFavoritesStore.getState();
    if (!isSignedIn || isOffline || favorites.length === 0) return;
    mergeFavorites(favorites, {
      onSuccess({ overflowIds }) {
        useVisitorFavoritesStore.setState({
          favorites: favorites.filter(({ targetId }) => overflowIds.includes(targetId)),
        });
        if (overflowIds.length > 0) showToast(`收藏已满，还有 ${overflowIds.length} 条本机收藏没有同步`);
      },
    });
  }, [isSignedIn, isOffline, mergeFavorites]);
}
