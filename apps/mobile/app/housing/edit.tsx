export { ListingEditorScreen as default } from '@/features/housing';
