export { MerchantDetailScreen as default } from '@/features/merchant-detail';
