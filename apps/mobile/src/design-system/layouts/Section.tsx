import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../primitives/Card';
import { Text } from '../primitives/Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Shown at the end of the title row. */
  action?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View>
      <View className="min-h-11 flex-row items-center justify-between gap-3">
        <Text role="heading" variant="heading" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

export function SectionCard(props: SectionProps): ReactElement {
  return (
    <Card className="pt-1.5">
      <Section {...props} />
    </Card>
  );
}
