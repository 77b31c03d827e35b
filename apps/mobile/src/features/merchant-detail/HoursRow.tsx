import type { Schemas } from '@jianlin/api-schema';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { InfoRow } from '@/components';
import { Icon, Text, Touchable } from '@/design-system';
import { formatDayHours, getWeekdayIndex, OpenStatusLine, WEEKDAY_NAMES } from '@/features/merchants';
import { useNowMs } from '@/store/clock.store';

/** The open status and today's hours; a press shows the whole week. */
export function HoursRow({ hours }: { hours: Schemas['WeeklyHours'] }): ReactElement {
  const todayIndex = getWeekdayIndex(useNowMs());
  const [isExpanded, setIsExpanded] = useState(false);
  const chevron = (
    <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="foreground-muted" />
  );

  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <InfoRow icon="time-outline" trailing={chevron}>
          <OpenStatusLine hours={hours} size="body" />
          <Text variant="caption" color="foreground-muted">
            {`今天 ${formatDayHours(hours[todayIndex] ?? []).join('，')}`}
          </Text>
        </InfoRow>
      </Touchable>
      {isExpanded && (
        <View className="mb-3 gap-1.5 rounded-input bg-canvas p-3">
          {hours.map((intervals, dayIndex) => {
            const textProps =
              dayIndex === todayIndex
                ? ({ variant: 'caption', font: 'bold', color: 'primary' } as const)
                : ({ variant: 'caption', color: 'foreground-secondary' } as const);
            return (
              <View key={dayIndex} className="flex-row gap-4">
                <Text {...textProps}>{WEEKDAY_NAMES[dayIndex]}</Text>
                <Text {...textProps} className="flex-1">
                  {formatDayHours(intervals).join('，')}
                </Text>
              </View>
            );
          })}
          <Text variant="micro" color="foreground-muted">
            以上为柬埔寨时间，比北京时间晚 1 小时
          </Text>
        </View>
      )}
    </View>
  );
}
