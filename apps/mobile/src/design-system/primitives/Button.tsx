import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { cn } from '@/utils/cn';

import { usePalette } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  secondary: { className: 'bg-primary-subtle', color: 'primary' },
  neutral: { className: 'bg-surface-muted', color: 'foreground-secondary' },
  danger: { className: 'bg-danger', color: 'on-primary' },
  text: { className: 'bg-transparent', color: 'primary' },
} as const;

const SIZES = {
  large: { className: 'min-h-12 px-5', text: 'body', iconSize: 18, hitSlop: 0 },
  small: { className: 'min-h-8 px-3.5', text: 'caption', iconSize: 14, hitSlop: 6 },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { color } = VARIANTS[variant];
  const { text, iconSize, hitSlop } = SIZES[size];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={hitSlop}
      className={cn(
        'flex-row items-center justify-center gap-1.5 rounded-full',
        VARIANTS[variant].className,
        SIZES[size].className,
        className,
      )}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={palette[color]} />}
      {!isLoading && icon && <Icon name={icon} size={iconSize} color={color} />}
      <Text variant={text} font="bold" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
