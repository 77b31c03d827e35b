export { ClassifiedDetailScreen as default } from '@/features/classifieds';
