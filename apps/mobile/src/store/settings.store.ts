import { createPersistedStore } from './persisted-store';

export type ThemePreference = 'auto' | 'light' | 'dark';
export type MapAppId = 'apple' | 'google' | 'amap' | 'baidu' | 'waze';

interface Settings {
  theme: ThemePreference;
  /** Null asks on every navigation. */
  mapApp: MapAppId | null;
}

export const useSettingsStore = createPersistedStore<Settings>(
  { theme: 'auto', mapApp: null },
  { name: 'settings' },
);
