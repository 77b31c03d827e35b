import type { ReactElement } from 'react';

import { cn } from '@/utils/cn';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  size?: 'body' | 'caption';
  className?: string;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({
  label,
  isChecked,
  size = 'body',
  className,
  onChange,
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className={cn('min-h-11 flex-row items-center gap-2', className)}
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={isChecked ? 'primary' : 'foreground-muted'}
      />
      <Text variant={size} color="foreground-secondary" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
