export { ShopPinScreen as default } from '@/features/shops';
