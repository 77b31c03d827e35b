import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DividedList, ListRow, Sheet, Text } from '@/design-system';
import { clearLocation, useSavedLocation } from '@/store/user-location.store';

import { AreaPicker } from './AreaPicker';
import { useLocationRequest } from './use-location-request';

export function LocationSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  const location = useSavedLocation();
  const { requestLocation } = useLocationRequest();

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet isOpen={isOpen} title="选择位置" onClose={onClose}>
      <AreaPicker onPick={onClose} />
      <DividedList>
        <ListRow
          icon="locate"
          title={location?.source === 'gps' ? '重新定位' : '开启定位'}
          onPress={() => closeAndRun(requestLocation)}
        />
        <ListRow
          icon="map-outline"
          title="在地图上选点"
          onPress={() => closeAndRun(() => router.navigate('/location-picker'))}
        />
        {location && (
          <ListRow
            isDestructive
            icon="close-circle-outline"
            title="取消定位"
            onPress={() => closeAndRun(clearLocation)}
          />
        )}
      </DividedList>
      <Text variant="micro" color="foreground-muted" className="pt-2">
        位置只用于排序和显示距离，在本机保存 24 小时，不会展示给任何人。
      </Text>
    </Sheet>
  );
}
