import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';

import { DriverCardButton, InfoRow, PhoneRow } from '@/components';
import { ListCard, Text } from '@/design-system';
import { useCatalog } from '@/services/catalog';
import { useSavedLocation } from '@/store/user-location.store';
import { formatDistance } from '@/utils/geo';
import { joinLabels } from '@/utils/text';

import { HoursRow } from './HoursRow';

export function MerchantContactCard({ merchant }: { merchant: Schemas['Merchant'] }): ReactElement {
  const area = useCatalog().findArea(merchant.areaId);
  const distance = formatDistance(useSavedLocation(), merchant.location);
  const areaLabel = joinLabels(area?.city.name, area?.name);
  const caption = distance
    ? joinLabels(merchant.address && area?.name, `距你 ${distance}`)
    : merchant.address && areaLabel;

  return (
    <ListCard>
      {merchant.hours && <HoursRow hours={merchant.hours} />}
      <InfoRow icon="location-outline" trailing={<DriverCardButton type="merchant" id={merchant.id} />}>
        <Text selectable>{merchant.address || areaLabel}</Text>
        {caption ? (
          <Text variant="caption" color="foreground-muted">
            {caption}
          </Text>
        ) : null}
      </InfoRow>
      {merchant.phones.map((phone) => (
        <PhoneRow key={phone} phone={phone} />
      ))}
    </ListCard>
  );
}
