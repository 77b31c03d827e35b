export { useRefreshReviews } from './queries';
export { openReviewList } from './review-target';
export { ReviewEditorScreen } from './ReviewEditorScreen';
export { ReviewListScreen } from './ReviewListScreen';
export { ReviewSection } from './ReviewSection';
export { WriteReviewButton } from './WriteReviewButton';
