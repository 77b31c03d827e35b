import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import {
  Button,
  confirmAction,
  DividedList,
  Icon,
  SectionCard,
  Text,
  TextButton,
  Touchable,
} from '@/design-system';
import { formatDayHours, WEEKDAY_NAMES } from '@/features/merchants';

import { DayHoursSheet } from './DayHoursSheet';
import { type Interval, INTERVALS_BY_MODE } from './intervals';
import type { ProfileValues } from '../forms/profile-schema';

interface EditedDay {
  /** Absent while the hours are first set, for the whole week. */
  dayIndex?: number;
  intervals: Interval[];
}

export function HoursField(): ReactElement {
  const { control } = useFormContext<ProfileValues>();
  const { value: hours, onChange } = useController({ control, name: 'hours' }).field;
  const [editedDay, setEditedDay] = useState<EditedDay>();

  async function clearHours(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: '清除营业时间？',
      message: '没有营业时间的店不会出现在“营业中”列表里。',
      confirmLabel: '清除',
      isDestructive: true,
    });
    if (isConfirmed) onChange(null);
  }

  return (
    <SectionCard
      title="营业时间"
      action={
        hours && (
          <TextButton icon="trash-outline" label="清除" aria-label="清除营业时间" onPress={clearHours} />
        )
      }
    >
      {hours ? (
        <DividedList>
          {hours.map((intervals, dayIndex) => (
            <Touchable
              key={dayIndex}
              onPress={() => setEditedDay({ dayIndex, intervals })}
              className="min-h-11 flex-row items-center gap-2 py-2"
            >
              <Text color="foreground-secondary">{WEEKDAY_NAMES[dayIndex]}</Text>
              <Text className="flex-1 text-right">{formatDayHours(intervals).join('\n')}</Text>
              <Icon name="chevron-forward" size={16} color="foreground-muted" />
            </Touchable>
          ))}
        </DividedList>
      ) : (
        <Button
          variant="secondary"
          icon="time-outline"
          label="设置营业时间"
          className="mt-1 min-h-11"
          onPress={() => setEditedDay({ intervals: INTERVALS_BY_MODE.timed })}
        />
      )}
      {editedDay && (
        <DayHoursSheet
          dayName={editedDay.dayIndex === undefined ? undefined : WEEKDAY_NAMES[editedDay.dayIndex]}
          initialIntervals={editedDay.intervals}
          onApplyToDay={(intervals) =>
            onChange(hours?.map((day, dayIndex) => (dayIndex === editedDay.dayIndex ? intervals : day)))
          }
          onApplyToWeek={(intervals) => onChange(WEEKDAY_NAMES.map(() => intervals))}
          onClose={() => setEditedDay(undefined)}
        />
      )}
    </SectionCard>
  );
}
