export { GuideListScreen as default } from '@/features/guides';
