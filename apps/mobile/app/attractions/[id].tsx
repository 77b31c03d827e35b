export { AttractionDetailScreen as default } from '@/features/travel';
