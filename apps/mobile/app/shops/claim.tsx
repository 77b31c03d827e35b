export { ClaimShopScreen as default } from '@/features/shops';
