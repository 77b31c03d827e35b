import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tag, Text } from '@/design-system';

interface StepHeadingProps {
  stepNumber: 1 | 2;
  title: string;
  description: string;
}

export function StepHeading({ stepNumber, title, description }: StepHeadingProps): ReactElement {
  return (
    <View className="items-start gap-1.5 px-1 pb-2 pt-3">
      <Tag tone="primary" label={`第 ${stepNumber} 步，共 2 步`} />
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="foreground-secondary">{description}</Text>
    </View>
  );
}
