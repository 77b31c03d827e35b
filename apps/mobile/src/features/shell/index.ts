export { CrashScreen } from './CrashScreen';
export { NotFoundScreen } from './NotFoundScreen';
export { RootStack } from './RootStack';
export { TabsLayout } from './TabsLayout';
