export { MerchantDetailScreen } from './MerchantDetailScreen';
