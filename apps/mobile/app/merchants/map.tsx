export { MerchantMapScreen as default } from '@/features/merchants';
