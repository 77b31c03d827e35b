export { useRefreshReviews } from './queries';
export { ReviewEditorScreen } from './ReviewEditorScreen';
export { ReviewListScreen } from './ReviewListScreen';
export { ReviewSection } from './ReviewSection';
export { WriteReviewButton } from './WriteReviewButton';
