export { GuideSearchScreen as default } from '@/features/guides';
