export { OnboardShopScreen as default } from '@/features/shops';
