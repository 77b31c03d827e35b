import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { cn } from '@/utils/cn';

import { usePalette } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { SHADOWS } from '../tokens/effects';

const VARIANTS = {
  plain: { className: 'h-11 w-11 bg-transparent', color: 'foreground', iconSize: 23 },
  tinted: { className: 'h-9 w-9 bg-primary-subtle', color: 'primary', iconSize: 18 },
  overlay: { className: 'h-9 w-9 bg-black/45', color: 'on-image', iconSize: 20 },
  floating: { className: 'h-11 w-11 bg-surface-raised', color: 'foreground', iconSize: 22 },
} as const;

export type IconButtonVariant = keyof typeof VARIANTS;

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: IconButtonVariant;
  isLoading?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  isLoading,
  onPress,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const { className, color, iconSize } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isLoading}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center"
    >
      <View
        className={cn('items-center justify-center rounded-full', className)}
        style={variant === 'floating' && { boxShadow: SHADOWS.floating }}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden size="small" color={palette.primary} />
        ) : (
          <Icon name={icon} size={iconSize} color={color} />
        )}
      </View>
    </Touchable>
  );
}
