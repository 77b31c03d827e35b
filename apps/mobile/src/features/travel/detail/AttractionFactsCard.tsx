import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement, ReactNode } from 'react';

import { DriverCardButton, InfoRow } from '@/components';
import { type IconName, ListCard, Text } from '@/design-system';
import { useCatalog } from '@/services/catalog';
import { useSavedLocation } from '@/store/user-location.store';
import { formatDistance } from '@/utils/geo';
import { joinLabels } from '@/utils/text';

export function AttractionFactsCard({ attraction }: { attraction: Schemas['Attraction'] }): ReactElement {
  const catalog = useCatalog();
  const { id, location, details } = attraction;
  const distance = formatDistance(useSavedLocation(), location);
  const district = joinLabels(
    catalog.findCity(attraction.city)?.name,
    catalog.findArea(details.areaId)?.name,
  );
  return (
    <ListCard>
      <FactRow icon="time-outline" label="开放时间" value={details.hours} />
      <FactRow icon="ticket-outline" label="门票" value={details.ticket} />
      <FactRow
        icon="location-outline"
        label={joinLabels('位置', distance && `距你 ${distance}`)}
        value={details.address ?? (location && district)}
        trailing={<DriverCardButton type="attraction" id={id} />}
      />
      {details.visitDuration ? (
        <FactRow icon="hourglass-outline" label="建议游览" value={details.visitDuration} />
      ) : null}
    </ListCard>
  );
}

interface FactRowProps {
  icon: IconName;
  label: string;
  value: string | undefined;
  trailing?: ReactNode;
}

function FactRow({ label, value, ...rowProps }: FactRowProps): ReactElement {
  return (
    <InfoRow {...rowProps}>
      <Text variant="caption" color="foreground-muted">
        {label}
      </Text>
      <Text selectable color={value ? 'foreground' : 'foreground-muted'}>
        {value || '暂无'}
      </Text>
    </InfoRow>
  );
}
