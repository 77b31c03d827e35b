export { AttractionListScreen } from './AttractionListScreen';
export { AttractionDetailScreen } from './detail/AttractionDetailScreen';
export { AttractionMapScreen } from './map/AttractionMapScreen';
export { useAttractionQuery } from './queries';
