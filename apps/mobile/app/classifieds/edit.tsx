export { ClassifiedEditorScreen as default } from '@/features/classifieds';
