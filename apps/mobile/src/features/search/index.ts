export { ProductResultsScreen } from './ProductResultsScreen';
export { SearchScreen } from './SearchScreen';
