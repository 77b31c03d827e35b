import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tag, Text } from '@/design-system';
import { useNowMs } from '@/store/clock.store';

import { getOpenStatus } from './opening-hours';

const TAGS_BY_STATE = {
  open: { label: '营业中', tone: 'primary' },
  closingSoon: { label: '即将打烊', tone: 'warning' },
  closed: { label: '休息中', tone: 'neutral' },
} as const;

interface OpenStatusLineProps {
  hours: Schemas['WeeklyHours'];
  size?: 'caption' | 'body';
}

export function OpenStatusLine({ hours, size = 'caption' }: OpenStatusLineProps): ReactElement {
  const { state, detail } = getOpenStatus(hours, useNowMs());
  return (
    <View className="flex-row items-center gap-1.5">
      <Tag {...TAGS_BY_STATE[state]} />
      <Text
        variant={size}
        color={size === 'body' ? 'foreground' : 'foreground-secondary'}
        numberOfLines={1}
        className="shrink"
      >
        {detail}
      </Text>
    </View>
  );
}
