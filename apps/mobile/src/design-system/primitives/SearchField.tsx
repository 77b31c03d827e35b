import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { cn } from '@/utils/cn';

import { Icon } from './Icon';
import { TextInput, type TextInputProps } from './TextInput';
import { Touchable } from './Touchable';
import { SHADOWS } from '../tokens/effects';

const VARIANTS = {
  outlined: 'border border-primary bg-surface',
  filled: 'bg-surface-muted',
  floating: 'bg-surface-raised',
};

interface SearchFieldProps extends TextInputProps {
  value: string;
  placeholder: string;
  variant?: keyof typeof VARIANTS;
  trailing?: ReactNode;
  onChangeText: (text: string) => void;
}

export function SearchField({
  variant = 'filled',
  trailing,
  className,
  ...props
}: SearchFieldProps): ReactElement {
  return (
    <View
      className={cn('flex-row items-center rounded-full pl-3.5', VARIANTS[variant], className)}
      style={variant === 'floating' && { boxShadow: SHADOWS.floating }}
    >
      <Icon name="search-outline" size={19} />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        className="ml-2 flex-1"
        {...props}
      />
      {props.value !== '' && (
        <Touchable
          aria-label="清除输入"
          onPress={() => props.onChangeText('')}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon name="close-circle" size={18} color="foreground-muted" />
        </Touchable>
      )}
      {trailing}
    </View>
  );
}
