export { ListingMapScreen as default } from '@/features/housing';
