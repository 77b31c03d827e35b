import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard, ListRow } from '@/design-system';

import { MinorSafetyRow } from './MinorSafetyRow';

export function PolicyLinks(): ReactElement {
  return (
    <ListCard>
      <ListRow
        icon="document-text-outline"
        title="用户协议"
        onPress={() => router.navigate('/policies/agreement')}
      />
      <ListRow
        icon="lock-closed-outline"
        title="隐私政策"
        onPress={() => router.navigate('/policies/privacy')}
      />
      <MinorSafetyRow />
    </ListCard>
  );
}
