export { ReviewListScreen as default } from '@/features/reviews';
