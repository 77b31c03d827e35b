export { MerchantListScreen as default } from '@/features/merchants';
