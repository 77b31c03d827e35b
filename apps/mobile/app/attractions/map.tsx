export { AttractionMapScreen as default } from '@/features/travel';
