export { ClassifiedListScreen as default } from '@/features/classifieds';
