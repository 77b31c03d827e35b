import type { ReactElement } from 'react';

import { cn } from '@/utils/cn';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import type { ColorName } from '../tokens/palette';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  hasChevron?: boolean;
  color?: ColorName;
}

/** A quiet inline action, such as "全部 7 件 ›" or "清空". */
export function TextButton({
  label,
  icon,
  hasChevron,
  color = 'foreground-muted',
  className,
  ...props
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={cn('min-h-11 min-w-11 flex-row items-center justify-center gap-1', className)}
      {...props}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="caption" font={color === 'foreground-muted' ? 'regular' : 'medium'} color={color}>
        {label}
      </Text>
      {hasChevron && <Icon name="chevron-forward" size={14} color={color} />}
    </Touchable>
  );
}
