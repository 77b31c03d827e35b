export { AgencyListingScreen as default } from '@/features/housing';
