import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { FieldFrame, MapPreview, PickerRow } from '@/components';
import { useMapCenter } from '@/features/location';
import { useCatalog } from '@/services/catalog';

import { openPinPicker } from '../ShopPinScreen';
import type { ProfileValues } from './profile-schema';

export function PinField(): ReactElement {
  const { control, getValues } = useFormContext<ProfileValues>();
  const { field, fieldState } = useController({ control, name: 'location' });
  const { ref: fieldRef, value: location, onChange } = field;
  const catalog = useCatalog();
  const defaultCenter = useMapCenter();

  function pickLocation(): void {
    const center = location ?? catalog.findArea(getValues('areaId'))?.center ?? defaultCenter;
    openPinPicker({ center, onConfirm: onChange });
  }

  return (
    <>
      <FieldFrame fieldRef={fieldRef} error={fieldState.error?.message} rowLabel="地图位置">
        <PickerRow
          label="地图位置"
          valueLabel={location ? '已标记' : undefined}
          placeholder="标记后顾客才能导航"
          onPress={pickLocation}
        />
      </FieldFrame>
      {location && (
        <MapPreview
          destination={{ name: '店铺位置', location }}
          className="mb-3.5 h-28"
          onPress={pickLocation}
        />
      )}
    </>
  );
}
