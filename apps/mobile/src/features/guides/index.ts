export { GuideDetailScreen } from './detail/GuideDetailScreen';
export { CommentEditorScreen } from './editor/CommentEditorScreen';
export { GuideEditorScreen } from './editor/GuideEditorScreen';
export { GuideCard } from './list/GuideCard';
export { GuideListScreen } from './list/GuideListScreen';
export { GuideSearchScreen } from './list/GuideSearchScreen';
