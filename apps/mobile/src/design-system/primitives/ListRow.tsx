import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { cn } from '@/utils/cn';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { TONES } from '../tokens/tones';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Muted text before the chevron. */
  value?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** When set, the row is a radio button and shows a check mark in place of the chevron. */
  isSelected?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

const ROW_CLASS_NAME = 'min-h-[52px] flex-row items-center gap-3 py-2.5';

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  isDestructive,
  isSelected,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const tone = TONES[isDestructive ? 'danger' : 'primary'];
  const isRadio = isSelected !== undefined;
  const content = (
    <>
      {icon && (
        <View className={cn('h-8 w-8 items-center justify-center rounded-[10px]', tone.background)}>
          <Icon name={icon} size={18} color={tone.color} />
        </View>
      )}
      <View className={cn('gap-0.5', value ? 'max-w-[60%]' : 'flex-1')}>
        <Text
          font={isSelected ? 'bold' : 'regular'}
          color={isSelected || isDestructive ? tone.color : 'foreground'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="foreground-muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="caption" color="foreground-muted" numberOfLines={1} className="flex-1 text-right">
          {value}
        </Text>
      ) : null}
      {isSelected && <Icon name="checkmark" color="primary" />}
      {trailing ??
        (onPress && !isRadio && <Icon name="chevron-forward" size={16} color="foreground-muted" />)}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      className={ROW_CLASS_NAME}
    >
      {content}
    </Touchable>
  );
}
