import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/design-system';
import { cn } from '@/utils/cn';

const STEP_STYLES = {
  completed: { background: 'bg-primary', textColor: 'foreground-secondary', icon: 'checkmark' },
  current: { background: 'bg-primary-subtle', textColor: 'primary', icon: null },
  failed: { background: 'bg-danger', textColor: 'danger', icon: 'close' },
  upcoming: { background: 'bg-surface-muted', textColor: 'foreground-muted', icon: null },
} as const;

interface StepIndicatorProps {
  labels: string[];
  currentIndex: number;
  hasFailed?: boolean;
}

export function StepIndicator({ labels, currentIndex, hasFailed }: StepIndicatorProps): ReactElement {
  function getStepStatus(index: number): keyof typeof STEP_STYLES {
    if (index === currentIndex) return hasFailed ? 'failed' : 'current';
    return index < currentIndex ? 'completed' : 'upcoming';
  }

  return (
    <View accessible role="img" aria-label={`当前进度：${labels[currentIndex]}`} className="flex-row">
      {labels.map((label, index) => {
        const { background, textColor, icon } = STEP_STYLES[getStepStatus(index)];
        return (
          <View key={label} className="flex-1 items-center gap-1.5">
            <View className="flex-row items-center gap-1.5 self-stretch">
              <Connector isVisible={index > 0} isReached={index <= currentIndex} />
              <View className={cn('h-6 w-6 items-center justify-center rounded-full', background)}>
                {icon ? (
                  <Icon name={icon} size={15} color="on-primary" />
                ) : (
                  <Text variant="caption" font="numeric" color={textColor} allowFontScaling={false}>
                    {index + 1}
                  </Text>
                )}
              </View>
              <Connector isVisible={index < labels.length - 1} isReached={index < currentIndex} />
            </View>
            <Text variant="caption" font={index === currentIndex ? 'bold' : 'regular'} color={textColor}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function Connector({ isVisible, isReached }: { isVisible: boolean; isReached: boolean }): ReactElement {
  return (
    <View className={cn('h-0.5 flex-1', isReached ? 'bg-primary' : 'bg-border', !isVisible && 'opacity-0')} />
  );
}
