import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconButton, Text, TextButton, Touchable } from '@/design-system';
import { cn } from '@/utils/cn';

import { appendInterval, endsOnNextDay, type Interval, MAX_INTERVAL_COUNT } from './intervals';
import { TimeGrid } from './TimeGrid';

interface IntervalListProps {
  intervals: Interval[];
  onChange: (intervals: Interval[]) => void;
}

/** The shifts of one day. Pressing a time opens the grid that changes it. */
export function IntervalList({ intervals, onChange }: IntervalListProps): ReactElement {
  const [selection, setSelection] = useState<{ index: number; edge: keyof Interval }>();

  function removeInterval(removedIndex: number): void {
    setSelection(undefined);
    onChange(intervals.filter((_, index) => index !== removedIndex));
  }

  return (
    <View className="gap-2">
      {intervals.map((interval, index) => {
        const selectedEdge = selection?.index === index ? selection.edge : undefined;
        const toggleEdge = (edge: keyof Interval): void =>
          setSelection(edge === selectedEdge ? undefined : { index, edge });
        return (
          <View key={index} role="group" aria-label={`时段 ${index + 1}`} className="gap-2">
            <View className="flex-row items-center gap-2">
              <TimeButton
                caption="开门"
                time={interval.open}
                isSelected={selectedEdge === 'open'}
                onPress={() => toggleEdge('open')}
              />
              <TimeButton
                caption={endsOnNextDay(interval) ? '次日打烊' : '打烊'}
                time={interval.close}
                isSelected={selectedEdge === 'close'}
                onPress={() => toggleEdge('close')}
              />
              {intervals.length > 1 && (
                <IconButton
                  icon="trash-outline"
                  label={`删除时段 ${index + 1}`}
                  onPress={() => removeInterval(index)}
                />
              )}
            </View>
            {selectedEdge && (
              <TimeGrid
                time={interval[selectedEdge]}
                onChange={(time) =>
                  onChange(
                    intervals.map((other) =>
                      other === interval ? { ...interval, [selectedEdge]: time } : other,
                    ),
                  )
                }
              />
            )}
          </View>
        );
      })}
      {intervals.length < MAX_INTERVAL_COUNT && (
        <TextButton
          icon="add"
          color="primary"
          label="再加一个时段"
          onPress={() => onChange(appendInterval(intervals))}
        />
      )}
    </View>
  );
}

interface TimeButtonProps {
  caption: string;
  time: string;
  isSelected: boolean;
  onPress: () => void;
}

function TimeButton({ caption, time, isSelected, onPress }: TimeButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`${caption} ${time}`}
      aria-expanded={isSelected}
      onPress={onPress}
      className={cn(
        'flex-1 rounded-input border px-3.5 py-1.5',
        isSelected ? 'border-primary' : 'border-border',
      )}
    >
      <Text variant="micro" color="foreground-muted">
        {caption}
      </Text>
      <Text variant="title" font="numeric" color={isSelected ? 'primary' : 'foreground'}>
        {time}
      </Text>
    </Touchable>
  );
}
