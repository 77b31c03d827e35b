export { FavoriteButton } from './FavoriteButton';
export { useFavoritesQuery } from './queries';
export { useVisitorFavoritesMerge } from './use-visitor-favorites-merge';
export { useVisitorFavorites } from './visitor-favorites.store';
