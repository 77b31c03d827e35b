export { GuideEditorScreen as default } from '@/features/guides';
