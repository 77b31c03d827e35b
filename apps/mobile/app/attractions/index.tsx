export { AttractionListScreen as default } from '@/features/travel';
