export { EditShopScreen as default } from '@/features/shops';
