export { UserListingScreen as default } from '@/features/housing';
