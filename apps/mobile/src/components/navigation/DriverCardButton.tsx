import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/design-system';

export type DriverCardParams = { type: 'merchant' | 'attraction' | 'agency_listing'; id: string };

export function DriverCardButton({ type, id }: DriverCardParams): ReactElement {
  return (
    <Button
      size="small"
      variant="secondary"
      label="给司机看"
      onPress={() => router.navigate({ pathname: '/driver-card', params: { type, id } })}
    />
  );
}
