export { GuideDetailScreen as default } from '@/features/guides';
