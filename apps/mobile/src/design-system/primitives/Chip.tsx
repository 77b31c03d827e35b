import type { ReactElement } from 'react';

import { cn } from '@/utils/cn';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { SHADOWS } from '../tokens/effects';

const VARIANTS = {
  subtle: { resting: 'bg-surface-muted', selected: 'bg-primary-subtle', selectedColor: 'primary' },
  solid: { resting: 'bg-surface-muted', selected: 'bg-primary', selectedColor: 'on-primary' },
  floating: { resting: 'bg-surface-raised', selected: 'bg-primary', selectedColor: 'on-primary' },
} as const;

export type ChipVariant = keyof typeof VARIANTS;

interface ChipProps {
  label: string;
  isSelected?: boolean;
  /** `floating` is for chips over a map. */
  variant?: ChipVariant;
  role?: 'button' | 'radio' | 'checkbox';
  /** Marks a chip that opens a sheet. */
  hasCaret?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  isSelected = false,
  variant = 'subtle',
  role = 'button',
  hasCaret,
  onPress,
}: ChipProps): ReactElement {
  const { resting, selected, selectedColor } = VARIANTS[variant];
  const color = isSelected ? selectedColor : 'foreground-secondary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={{ top: 6, bottom: 6 }}
      onPress={onPress}
      className={cn(
        'min-h-8 min-w-11 max-w-full flex-row items-center justify-center gap-1 rounded-full px-3',
        isSelected ? selected : resting,
      )}
      style={variant === 'floating' && { boxShadow: SHADOWS.floating }}
    >
      <Text
        variant="caption"
        font={isSelected ? 'bold' : 'regular'}
        color={color}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
      {hasCaret && <Icon name="caret-down" size={10} color={color} />}
    </Touchable>
  );
}
