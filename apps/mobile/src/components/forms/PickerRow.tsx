import type { ReactElement } from 'react';

import { Icon, Text, Touchable } from '@/design-system';

interface PickerRowProps {
  label: string;
  /** Describes the chosen value. Empty until there is one. */
  valueLabel: string | undefined;
  placeholder?: string;
  onPress: () => void;
}

/** The part of a `FieldFrame` row that shows a choice and opens its sheet. */
export function PickerRow({
  label,
  valueLabel,
  placeholder = '请选择',
  onPress,
}: PickerRowProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}：${valueLabel || placeholder}`}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-2"
    >
      <Text color={valueLabel ? 'foreground' : 'foreground-muted'} numberOfLines={1} className="flex-1">
        {valueLabel || placeholder}
      </Text>
      <Icon name="chevron-forward" size={16} color="foreground-muted" />
    </Touchable>
  );
}
