import { useNavigation } from 'expo-router';
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  RefreshControl,
  type RefreshControlProps,
} from 'react-native';

import { showToast, usePalette } from '@/design-system';
import { getErrorMessage } from '@/services/error-messages';

/** A query's `refetch`, or any function with the same result. */
export type RefreshHandler = () => Promise<{ error: unknown }>;

interface RefreshableScrollProps {
  refreshControl: ReactElement<RefreshControlProps> | undefined;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Adds pull to refresh. In a tab, pressing the current tab scrolls to the top, or refreshes when already there. */
export function useRefreshableScroll(
  onRefresh?: RefreshHandler,
  scrollToTop?: () => void,
): RefreshableScrollProps {
  const navigation = useNavigation<BottomTabNavigationProp<Record<string, undefined>>>();
  const palette = usePalette();
  const isAtTopRef = useRef(true);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    if (!onRefresh) return;
    setIsRefreshing(true);
    const { error } = await onRefresh();
    setIsRefreshing(false);
    if (error) showToast(getErrorMessage(error));
  }

  const handleTabPress = useEffectEvent(() => {
    if (!navigation.isFocused()) return;
    if (isAtTopRef.current) {
      void refreshContent();
    } else {
      scrollToTop?.();
    }
  });

  useEffect(() => navigation.addListener('tabPress', () => handleTabPress()), [navigation]);

  return {
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={palette.primary}
        colors={[palette.primary]}
        progressBackgroundColor={palette.surface}
        onRefresh={refreshContent}
      />
    ),
    onScroll: (event) => {
      isAtTopRef.current = event.nativeEvent.contentOffset.y < 1;
    },
  };
}
