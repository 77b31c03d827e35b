import { Redirect, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { PointPicker } from '@/components';
import { ActionBar, Button, closeScreen, Screen } from '@/design-system';
import { LocateButton, useLocationRequest } from '@/features/location';
import { type Bounds, type Coordinates, getBoundsAround, isNearCambodia } from '@/utils/geo';

const VISIBLE_RADIUS_KM = 0.3;

interface PinRequest {
  center: Coordinates;
  onConfirm: (point: Coordinates) => void;
}

const usePinRequestStore = create<{ request?: PinRequest }>(() => ({}));

export function openPinPicker(request: PinRequest): void {
  usePinRequestStore.setState({ request });
  router.navigate('/shops/pin');
}

export function ShopPinScreen(): ReactElement {
  const { request } = usePinRequestStore();
  return request ? <PinPicker {...request} /> : <Redirect href="/shops" />;
}

function PinPicker({ center, onConfirm }: PinRequest): ReactElement {
  const { requestLocation } = useLocationRequest();
  const [point, setPoint] = useState<Coordinates>();
  const [focus, setFocus] = useState<Bounds>();
  const isAbroad = point !== undefined && !isNearCambodia(point);

  function confirmPoint(confirmedPoint: Coordinates | null | undefined): void {
    if (!confirmedPoint) return;
    onConfirm({ lat: confirmedPoint.lat, lng: confirmedPoint.lng });
    closeScreen();
  }

  return (
    <Screen
      title="标记店铺位置"
      footer={
        <ActionBar>
          <Button
            label="确认位置"
            disabled={!point || isAbroad}
            className="flex-1"
            onPress={() => confirmPoint(point)}
          />
        </ActionBar>
      }
    >
      <PointPicker
        title={isAbroad ? '这里不在柬埔寨' : '拖动地图，把图钉对准店门口'}
        hint="这个位置会公开，顾客会按它导航到店"
        initialBounds={getBoundsAround(center, VISIBLE_RADIUS_KM)}
        focus={focus}
        fallbackAction={{
          label: '我在店里，用当前位置',
          onPress: async () => confirmPoint(await requestLocation()),
        }}
        onChange={setPoint}
      >
        <View className="absolute bottom-4 right-4">
          <LocateButton onLocate={(position) => setFocus(getBoundsAround(position, VISIBLE_RADIUS_KM))} />
        </View>
      </PointPicker>
    </Screen>
  );
}
