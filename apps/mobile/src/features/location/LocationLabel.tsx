import { type ReactElement, useState } from 'react';

import { Icon, Text, Touchable } from '@/design-system';
import { useCatalog } from '@/services/catalog';
import { useCityId, useSavedLocation } from '@/store/user-location.store';
import { joinLabels } from '@/utils/text';

import { describePoint } from './describe-point';
import { LocationSheet } from './LocationSheet';
import { useLocationRequest } from './use-location-request';

/** The pill in the home header. It opens the location sheet. */
export function LocationLabel(): ReactElement {
  const catalog = useCatalog();
  const city = catalog.findCity(useCityId());
  const location = useSavedLocation();
  const { isLocating } = useLocationRequest();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const savedLabel = location ? describePoint(catalog, location) : joinLabels(city?.name, '未定位');
  const label = isLocating ? '正在定位…' : savedLabel;

  return (
    <>
      <Touchable
        aria-label={`位置：${label}`}
        hitSlop={6}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-8 shrink flex-row items-center gap-1 rounded-full bg-white/15 px-3"
      >
        <Icon name={location ? 'location' : 'location-outline'} size={13} color="on-image" />
        <Text variant="caption" color="on-image" numberOfLines={1} className="shrink">
          {label}
        </Text>
        <Icon name="chevron-down" size={12} color="on-image" />
      </Touchable>
      <LocationSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
