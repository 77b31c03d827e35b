export { DriverCardScreen } from './DriverCardScreen';
