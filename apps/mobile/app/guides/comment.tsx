export { CommentEditorScreen as default } from '@/features/guides';
