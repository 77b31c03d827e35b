export { FindShopScreen as default } from '@/features/shops';
