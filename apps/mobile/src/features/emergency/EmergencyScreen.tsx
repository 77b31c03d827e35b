import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScrollContent, StepList } from '@/components';
import { Notice, Screen, SectionCard, Tag } from '@/design-system';

import { EMERGENCY_BLOCKS } from './bundled-content';
import { EmergencyContacts } from './EmergencyContacts';

export function EmergencyScreen(): ReactElement {
  return (
    <Screen
      title="紧急求助"
      headerRight={
        <View className="pr-1">
          <Tag tone="primary" label="离线可用" />
        </View>
      }
    >
      <ScrollContent>
        <Notice tone="danger" icon="alert-circle">
          先到安全的地方，再点下面的号码拨打。
        </Notice>
        <EmergencyContacts />
        {EMERGENCY_BLOCKS.map(({ text, items }) =>
          items ? (
            <SectionCard key={text} title={text}>
              <StepList steps={items} />
            </SectionCard>
          ) : (
            <Notice key={text} tone="warning" icon="warning">
              {text}
            </Notice>
          ),
        )}
      </ScrollContent>
    </Screen>
  );
}
