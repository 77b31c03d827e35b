import toolsArt from '@lobehub/fluent-emoji-3d/assets/1f6e0-fe0f.webp';
import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { StateView } from '@/components';
import { ThemeRoot } from '@/design-system';
import { useIntegrations } from '@/integrations';
import { QUERY_CACHE_KEY } from '@/services/query-persistence';
import { useSettingsStore } from '@/store/settings.store';

/** The error boundary. It replaces the root layout, so it brings its own theme. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { reportError, storage } = useIntegrations();
  const theme = useSettingsStore((settings) => settings.theme);

  useEffect(() => {
    reportError(error);
  }, [reportError, error]);

  function reloadApp(): void {
    // A cached response that caused the crash would cause it again on every launch.
    storage.removeItem(QUERY_CACHE_KEY);
    void retry();
  }

  return (
    <ThemeRoot preference={theme}>
      <View className="flex-1 justify-center bg-canvas">
        <StateView
          art={toolsArt}
          title="页面出了点问题"
          message="你的草稿和收藏都还在"
          action={{ label: '重新加载', onPress: reloadApp }}
        />
      </View>
    </ThemeRoot>
  );
}
