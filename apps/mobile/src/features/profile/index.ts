export { FavoritesScreen } from './FavoritesScreen';
export { ProfileScreen } from './ProfileScreen';
