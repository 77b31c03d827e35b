export { ClassifiedDetailScreen } from './ClassifiedDetailScreen';
export { ClassifiedEditorScreen } from './ClassifiedEditorScreen';
export { ClassifiedListScreen } from './ClassifiedListScreen';
export { ClassifiedTiles } from './ClassifiedTiles';
