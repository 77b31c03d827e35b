import antennaArt from '@lobehub/fluent-emoji-3d/assets/1f4e1.webp';
import packageArt from '@lobehub/fluent-emoji-3d/assets/1f4e6.webp';
import magnifierArt from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ArtCircle, type ArtSource, Button, closeScreen, Text } from '@/design-system';
import { ApiError, isNotFound } from '@/services/api-error';
import { getErrorMessage } from '@/services/error-messages';

export interface StateAction {
  label: string;
  onPress: () => void;
}

interface StateViewProps {
  art?: ArtSource;
  title: string;
  message?: string;
  action?: StateAction;
}

/** An empty or failed state, with the next step. */
export function StateView({ art = magnifierArt, title, message, action }: StateViewProps): ReactElement {
  return (
    <View className="items-center gap-1.5 px-6 py-10">
      <ArtCircle source={art} tint="green" size={96} />
      <Text role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="caption" color="foreground-muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button variant="secondary" className="mt-2.5 min-h-11 min-w-28" {...action} />}
    </View>
  );
}

const ERROR_TITLES: Record<string, string> = {
  offline: '没有网络连接',
  timeout: '加载超时了',
  rate_limited: '请稍等一下',
};

export function ErrorView({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  if (isNotFound(error)) {
    return (
      <StateView
        art={packageArt}
        title="内容已下架"
        message="可能已被删除，或暂时不再展示"
        action={{ label: '看看别的', onPress: closeScreen }}
      />
    );
  }
  return (
    <StateView
      art={antennaArt}
      title={(error instanceof ApiError && ERROR_TITLES[error.code]) || '加载失败了'}
      message={getErrorMessage(error)}
      action={{ label: '重试', onPress: () => onRetry() }}
    />
  );
}
