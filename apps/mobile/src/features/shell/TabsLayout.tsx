import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { HasBottomBarContext, Icon, TabIndicator, Text, Touchable } from '@/design-system';
import { UnreadBadge, useUnreadCountSocket } from '@/features/notifications';

const TABS = [
  { name: 'index', label: '首页', icon: 'home' },
  { name: 'categories', label: '行业', icon: 'grid' },
  { name: 'search', label: '搜索', icon: 'search' },
  { name: 'profile', label: '我的', icon: 'person' },
] as const;

export function TabsLayout(): ReactElement {
  // The tabs are the anchor of every route, so they stay mounted for as long as the app runs.
  useUnreadCountSocket();
  return (
    <HasBottomBarContext value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </HasBottomBarContext>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const tabWidth = useWindowDimensions().width / TABS.length;

  function selectTab(name: string, index: number): void {
    navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(name, state.routes[index]?.params);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, label, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'foreground-muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(name, index)}
            className="min-h-[52px] flex-1 items-center justify-center gap-px pt-1"
          >
            <View>
              <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
              {name === 'profile' && <UnreadBadge className="-right-2.5 -top-0.5" />}
            </View>
            <Text variant="micro" font={isSelected ? 'bold' : 'regular'} color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
      <TabIndicator centerX={(state.index + 0.5) * tabWidth} edge="top" />
    </View>
  );
}
