import type { Schemas } from '@jianlin/api-schema';
import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { showToast } from '@/design-system';
import { readData } from '@/services/api-client';
import { getErrorMessage } from '@/services/error-messages';
import { useApiClient } from '@/services/services-context';
import { useIsSignedIn } from '@/store/session.store';

import { applyFavoriteChange, type Favorite, type FavoriteTarget, getTargetId } from './favorite';
import { useVisitorFavoritesStore } from './visitor-favorites.store';

const FAVORITES_QUERY_KEY = ['favorites'];

/** The member's favorites. Stays idle for a visitor. */
export function useFavoritesQuery(): UseQueryResult<Favorite[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: FAVORITES_QUERY_KEY,
    queryFn: async ({ signal }) => (await readData(api.GET('/me/favorites', { signal }))).items,
    enabled: useIsSignedIn(),
  });
}

/** Finds a member's or a visitor's favorite, without a request or a subscription. */
export function findFavorite(queryClient: QueryClient, targetId: string): Favorite | undefined {
  const favorites =
    queryClient.getQueryData<Favorite[]>(FAVORITES_QUERY_KEY) ??
    useVisitorFavoritesStore.getState().favorites;
  return favorites.find((favorite) => favorite.targetId === targetId);
}

/** Its variable is whether `target` should be a favorite. */
export function useFavoriteMutation(target: FavoriteTarget): UseMutationResult<unknown, Error, boolean> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const params = {
    path: { targetType: 'merchant' in target ? 'merchant' : 'guide', id: getTargetId(target) },
  } as const;
  return useMutation({
    // Quick taps on one heart reach the server in order.
    scope: { id: params.path.id },
    mutationFn: (isFavorite: boolean) =>
      isFavorite
        ? api.PUT('/me/favorites/{targetType}/{id}', { params })
        : api.DELETE('/me/favorites/{targetType}/{id}', { params }),
    onSuccess(_, isFavorite) {
      queryClient.setQueryData<Favorite[]>(
        FAVORITES_QUERY_KEY,
        (favorites) => favorites && applyFavoriteChange(favorites, target, isFavorite),
      );
      return queryClient.invalidateQueries({ queryKey: FAVORITES_QUERY_KEY });
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });
}

export function useFavoritesMergeMutation(): UseMutationResult<
  Schemas['FavoriteMergeResult'],
  Error,
  Favorite[]
> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn(favorites: Favorite[]) {
      const items = favorites.map(({ targetType, targetId, createdAt }) => ({
        targetType,
        targetId,
        createdAt,
      }));
      return readData(api.POST('/me/favorites', { body: { items } }));
    },
    async onSuccess() {
      // Invalidation does not restart a first load, which may have been answered before the merge.
      await queryClient.cancelQueries({ queryKey: FAVORITES_QUERY_KEY });
      await queryClient.invalidateQueries({ queryKey: FAVORITES_QUERY_KEY });
    },
  });
}
