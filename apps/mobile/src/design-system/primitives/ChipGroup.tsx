import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, type ChipVariant } from './Chip';

export interface Option<Value> {
  value: Value;
  label: string;
}

/** Wraps chips onto as many lines as they need. */
export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap gap-x-2 gap-y-2.5">{children}</View>;
}

interface RadioChipsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  variant?: ChipVariant;
  onChange: (value: Value) => void;
}

/** One chip per option, for use inside a `ChipGroup` or a `FilterBar`. */
export function RadioChips<Value>({
  options,
  value,
  variant,
  onChange,
}: RadioChipsProps<Value>): ReactElement[] {
  return options.map((option) => (
    <Chip
      key={option.label}
      role="radio"
      variant={variant}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}
