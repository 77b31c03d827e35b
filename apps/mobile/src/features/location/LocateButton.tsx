import type { ReactElement } from 'react';

import { IconButton } from '@/design-system';
import type { Coordinates } from '@/utils/geo';

import { useLocationRequest } from './use-location-request';

/** The locate button of a map. */
export function LocateButton({ onLocate }: { onLocate: (position: Coordinates) => void }): ReactElement {
  const { isLocating, requestLocation } = useLocationRequest();

  async function locateUser(): Promise<void> {
    const position = await requestLocation();
    if (position) onLocate(position);
  }

  return (
    <IconButton
      variant="floating"
      icon="locate"
      label="定位到我的位置"
      isLoading={isLocating}
      onPress={locateUser}
    />
  );
}
