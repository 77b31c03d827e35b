export { ReviewEditorScreen as default } from '@/features/reviews';
