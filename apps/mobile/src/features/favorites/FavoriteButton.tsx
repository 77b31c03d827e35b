import type { ReactElement } from 'react';

import { LabeledIconButton, showToast } from '@/design-system';
import { useIntegrations } from '@/integrations';
import { useIsSignedIn } from '@/store/session.store';

import { applyFavoriteChange, type FavoriteTarget, includesTarget, MAX_FAVORITE_COUNT } from './favorite';
import { useFavoriteMutation, useFavoritesQuery } from './queries';
import { useVisitorFavorites, useVisitorFavoritesStore } from './visitor-favorites.store';

/** The heart in a detail screen's action bar. */
export function FavoriteButton({ target }: { target: FavoriteTarget }): ReactElement {
  return useIsSignedIn() ? <MemberHeart target={target} /> : <VisitorHeart target={target} />;
}

function MemberHeart({ target }: { target: FavoriteTarget }): ReactElement {
  const favorites = useFavoritesQuery().data ?? [];
  const mutation = useFavoriteMutation(target);
  // The requested state shows while the request runs, so a failure rolls back by itself.
  const isFavorite = mutation.isPending ? mutation.variables : includesTarget(favorites, target);
  return <Heart isFavorite={isFavorite} onChange={mutation.mutate} />;
}

function VisitorHeart({ target }: { target: FavoriteTarget }): ReactElement {
  const favorites = useVisitorFavorites();

  function setFavorite(isFavorite: boolean): void {
    if (isFavorite && favorites.length >= MAX_FAVORITE_COUNT) return showToast('收藏已满，请先取消一些');
    if (favorites.length === 0) showToast('已收藏到本机，登录后可同步');
    useVisitorFavoritesStore.setState({ favorites: applyFavoriteChange(favorites, target, isFavorite) });
  }

  return <Heart isFavorite={includesTarget(favorites, target)} onChange={setFavorite} />;
}

function Heart({
  isFavorite,
  onChange,
}: {
  isFavorite: boolean;
  onChange: (isFavorite: boolean) => void;
}): ReactElement {
  const { system } = useIntegrations();
  return (
    <LabeledIconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'danger' : undefined}
      label={isFavorite ? '已收藏' : '收藏'}
      onPress={() => {
        system.playHaptic();
        onChange(!isFavorite);
      }}
    />
  );
}
