import type { ReactElement } from 'react';

import { listMapApps, MAP_APP_ICONS, MAP_APP_NAMES, ScrollContent } from '@/components';
import { ListCard, ListRow, Screen, Section, Text } from '@/design-system';
import { type ThemePreference, useSettingsStore } from '@/store/settings.store';

export const THEME_LABELS: Record<ThemePreference, string> = {
  auto: '跟随系统',
  light: '浅色',
  dark: '深色',
};

const THEME_OPTIONS = [
  { value: 'auto', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

export function PreferencesScreen(): ReactElement {
  const settings = useSettingsStore();
  return (
    <Screen title="偏好设置">
      <ScrollContent>
        <Section title="外观">
          <ListCard>
            {THEME_OPTIONS.map(({ value, icon }) => (
              <ListRow
                key={value}
                icon={icon}
                title={THEME_LABELS[value]}
                isSelected={settings.theme === value}
                onPress={() => useSettingsStore.setState({ theme: value })}
              />
            ))}
          </ListCard>
        </Section>
        <Section title="默认导航地图">
          <ListCard>
            {[null, ...listMapApps()].map((mapApp) => (
              <ListRow
                key={mapApp ?? 'ask'}
                icon={mapApp ? MAP_APP_ICONS[mapApp] : 'help-circle-outline'}
                title={mapApp ? MAP_APP_NAMES[mapApp] : '每次询问'}
                isSelected={settings.mapApp === mapApp}
                onPress={() => useSettingsStore.setState({ mapApp })}
              />
            ))}
          </ListCard>
        </Section>
        <Text variant="caption" color="foreground-muted" className="px-1">
          没装所选地图时，可以改用其他地图或网页版。
        </Text>
      </ScrollContent>
    </Screen>
  );
}
