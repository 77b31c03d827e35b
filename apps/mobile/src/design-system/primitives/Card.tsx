import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { cn } from '@/utils/cn';

import { useColorScheme } from '../theme';
import { Touchable } from './Touchable';
import { SHADOWS } from '../tokens/effects';

interface CardProps extends ViewProps {
  /** Makes the whole card a button. */
  onPress?: () => void;
}

export function Card({ className, style, onPress, ...props }: CardProps): ReactElement {
  const hasShadow = useColorScheme() === 'light';
  const cardProps = {
    ...props,
    className: cn('rounded-card bg-surface p-4', className),
    style: [hasShadow && { boxShadow: SHADOWS.card }, style],
  };
  return onPress ? <Touchable {...cardProps} onPress={onPress} /> : <View {...cardProps} />;
}
