import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Divider, Text, Touchable } from '@/design-system';
import { cn } from '@/utils/cn';

const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));
const MINUTES = ['00', '15', '30', '45'];

/** Picks an HH:MM time in two taps, without a keyboard. */
export function TimeGrid({
  time,
  onChange,
}: {
  time: string;
  onChange: (time: string) => void;
}): ReactElement {
  const [selectedHour, selectedMinute] = time.replace('24:', '00:').split(':');
  return (
    <View className="gap-1.5 rounded-input bg-canvas p-1.5">
      <View className="flex-row flex-wrap">
        {HOURS.map((hour) => (
          <TimeCell
            key={hour}
            label={`${Number(hour)}点`}
            isSelected={hour === selectedHour}
            className="w-[16.6%]"
            onPress={() => onChange(`${hour}:${selectedMinute}`)}
          />
        ))}
      </View>
      <Divider />
      <View className="flex-row">
        {MINUTES.map((minute) => (
          <TimeCell
            key={minute}
            label={`${minute}分`}
            isSelected={minute === selectedMinute}
            className="flex-1"
            onPress={() => onChange(`${selectedHour}:${minute}`)}
          />
        ))}
      </View>
    </View>
  );
}

interface TimeCellProps {
  label: string;
  isSelected: boolean;
  className: string;
  onPress: () => void;
}

function TimeCell({ label, isSelected, className, onPress }: TimeCellProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={cn(
        'h-11 items-center justify-center rounded-[10px]',
        isSelected ? 'bg-primary' : 'bg-canvas',
        className,
      )}
    >
      <Text
        variant="caption"
        font={isSelected ? 'bold' : 'regular'}
        color={isSelected ? 'on-primary' : 'foreground'}
      >
        {label}
      </Text>
    </Touchable>
  );
}
