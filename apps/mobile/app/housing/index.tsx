export { HousingScreen as default } from '@/features/housing';
