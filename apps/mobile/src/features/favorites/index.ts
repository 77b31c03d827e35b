export { FavoriteButton } from './FavoriteButton';
export { findFavorite, useFavoritesQuery } from './queries';
export { useVisitorFavoritesMerge } from './use-visitor-favorites-merge';
export { useVisitorFavorites } from './visitor-favorites.store';
