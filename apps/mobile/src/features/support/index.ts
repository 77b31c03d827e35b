export { AboutScreen } from './AboutScreen';
export { FeedbackScreen } from './FeedbackScreen';
export { SupportScreen } from './SupportScreen';
