import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionCard, Text } from '@/design-system';
import { useCatalog } from '@/services/catalog';
import { joinLabels } from '@/utils/text';

import { formatShortPrice } from '../amounts';
import { BEDROOM_LABELS, type Property } from '../listing';
import { getRentPosition, QUARTILE_OFFSET } from './rent-scale';

interface RentReferenceCardProps {
  reference: Schemas['RentReference'];
  property: Property;
}

export function RentReferenceCard({
  reference,
  property: { areaId, bedrooms = 0, priceUsd },
}: RentReferenceCardProps): ReactElement {
  const scope = joinLabels(
    useCatalog().findArea(areaId)?.name,
    BEDROOM_LABELS[bedrooms] ?? `${bedrooms} 房`,
    `${reference.listingCount} 套`,
  );
  const lowerQuartile = formatShortPrice(reference.lowerQuartileUsd);
  const upperQuartile = formatShortPrice(reference.upperQuartileUsd);

  return (
    <SectionCard
      title="同区租金参考"
      action={
        <Text variant="caption" color="foreground-muted" numberOfLines={1} className="flex-1 text-right">
          {scope}
        </Text>
      }
    >
      <View className={priceUsd ? 'h-11 justify-end' : 'pt-2'}>
        <View className="mb-1 h-2 items-center rounded-full bg-surface-muted">
          <View className="h-full bg-primary opacity-40" style={{ width: `${2 * QUARTILE_OFFSET}%` }} />
        </View>
        {priceUsd !== undefined && (
          <View
            className="absolute bottom-0 -ml-16 w-32 items-center gap-1"
            style={{ left: `${getRentPosition(priceUsd, reference)}%` }}
          >
            <View className="rounded-tag bg-primary px-1.5 py-px">
              <Text
                variant="micro"
                font="bold"
                color="on-primary"
              >{`本房 ${formatShortPrice(priceUsd)}`}</Text>
            </View>
            <View className="h-4 w-4 rounded-full border-[3px] border-surface bg-primary" />
          </View>
        )}
      </View>
      <View className="flex-row justify-center pt-1.5">
        {[lowerQuartile, `中位 ${formatShortPrice(reference.medianUsd)}`, upperQuartile].map(
          (label, index) => (
            <Text
              key={index}
              variant="caption"
              color="foreground-secondary"
              className="text-center"
              style={{ width: `${QUARTILE_OFFSET}%` }}
            >
              {label}
            </Text>
          ),
        )}
      </View>
      <Text variant="micro" color="foreground-muted" className="pt-2.5">
        {`按柬邻上的挂牌价统计，约一半在 ${lowerQuartile} 到 ${upperQuartile} 之间`}
      </Text>
    </SectionCard>
  );
}
