import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PointPicker } from '@/components';
import { ActionBar, Button, closeScreen, Screen, Sheet, TextButton } from '@/design-system';
import { useCatalog } from '@/services/catalog';
import { clearLocation, useSavedLocation } from '@/store/user-location.store';
import { type Bounds, getBoundsAround, isNearCambodia } from '@/utils/geo';

import { AreaPicker } from './AreaPicker';
import { describePoint } from './describe-point';
import { LocateButton } from './LocateButton';
import { useMapCenter } from './use-map-center';
import { useSavePoint } from './use-save-point';

const PICKER_RADIUS_KM = 1.2;

export function LocationPickerScreen(): ReactElement {
  const catalog = useCatalog();
  const location = useSavedLocation();
  const savePoint = useSavePoint();
  const mapCenter = useMapCenter();
  const [point, setPoint] = useState(mapCenter);
  const [focus, setFocus] = useState<Bounds>();
  const [isAreaSheetOpen, setIsAreaSheetOpen] = useState(false);
  const isPointValid = isNearCambodia(point);

  function confirmPoint(): void {
    savePoint(point, 'manual');
    closeScreen();
  }

  function cancelLocation(): void {
    clearLocation();
    closeScreen();
  }

  return (
    <Screen
      title="选择位置"
      headerRight={
        <TextButton label="选区域" icon="list" color="primary" onPress={() => setIsAreaSheetOpen(true)} />
      }
      footer={
        <ActionBar>
          {location && <Button variant="neutral" label="取消定位" onPress={cancelLocation} />}
          <Button label="确认位置" disabled={!isPointValid} onPress={confirmPoint} className="flex-1" />
        </ActionBar>
      }
    >
      <PointPicker
        title={isPointValid ? describePoint(catalog, point) : '这里不在柬埔寨'}
        hint="拖动地图，把图钉对准你所在的位置"
        initialBounds={getBoundsAround(mapCenter, PICKER_RADIUS_KM)}
        focus={focus}
        fallbackAction={{ label: '按区域选择', onPress: () => setIsAreaSheetOpen(true) }}
        onChange={setPoint}
      >
        <View className="absolute bottom-4 right-4">
          <LocateButton onLocate={(position) => setFocus(getBoundsAround(position, PICKER_RADIUS_KM))} />
        </View>
      </PointPicker>
      <Sheet isOpen={isAreaSheetOpen} title="选择区域" onClose={() => setIsAreaSheetOpen(false)}>
        <AreaPicker onPick={closeScreen} />
      </Sheet>
    </Screen>
  );
}
