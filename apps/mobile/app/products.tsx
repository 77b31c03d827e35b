export { ProductResultsScreen as default } from '@/features/search';
