export { BlocksScreen } from './BlocksScreen';
