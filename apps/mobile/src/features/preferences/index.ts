export { PreferencesScreen, THEME_LABELS } from './PreferencesScreen';
