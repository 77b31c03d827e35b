import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button, ChipGroup, type Option, RadioChips, Sheet, Text } from '@/design-system';

import { IntervalList } from './IntervalList';
import {
  type DayMode,
  getDayMode,
  hasOverlap,
  type Interval,
  INTERVALS_BY_MODE,
  sortIntervals,
} from './intervals';

const MODE_OPTIONS: Option<DayMode>[] = [
  { value: 'timed', label: '按时段营业' },
  { value: 'allDay', label: '24 小时' },
  { value: 'closed', label: '休息' },
];

interface DayHoursSheetProps {
  /** Without a day, the sheet applies only to the whole week. */
  dayName: string | undefined;
  initialIntervals: Interval[];
  onApplyToDay: (intervals: Interval[]) => void;
  onApplyToWeek: (intervals: Interval[]) => void;
  onClose: () => void;
}

export function DayHoursSheet({
  dayName,
  initialIntervals,
  onApplyToDay,
  onApplyToWeek,
  onClose,
}: DayHoursSheetProps): ReactElement {
  const [intervals, setIntervals] = useState(initialIntervals);
  const mode = getDayMode(intervals);
  const isOverlapping = hasOverlap(intervals);

  function applyAndClose(apply: (intervals: Interval[]) => void): void {
    apply(sortIntervals(intervals));
    onClose();
  }

  const footer = (
    <>
      <Button
        variant={dayName ? 'secondary' : 'primary'}
        label="应用到每天"
        disabled={isOverlapping}
        className="flex-1 px-2"
        onPress={() => applyAndClose(onApplyToWeek)}
      />
      {dayName ? (
        <Button
          label={`只改${dayName}`}
          disabled={isOverlapping}
          className="flex-1 px-2"
          onPress={() => applyAndClose(onApplyToDay)}
        />
      ) : null}
    </>
  );

  return (
    <Sheet isOpen title={`${dayName ?? '每天'}的营业时间`} footer={footer} onClose={onClose}>
      <View className="gap-3 pb-2">
        <ChipGroup>
          <RadioChips
            options={MODE_OPTIONS}
            value={mode}
            onChange={(nextMode) => nextMode !== mode && setIntervals(INTERVALS_BY_MODE[nextMode])}
          />
        </ChipGroup>
        {isOverlapping && (
          <Text role="alert" variant="caption" color="danger">
            有两个时段重叠了，请调整一下
          </Text>
        )}
        {mode === 'timed' && <IntervalList intervals={intervals} onChange={setIntervals} />}
      </View>
    </Sheet>
  );
}
