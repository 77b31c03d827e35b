import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, Tag, Text } from '@/design-system';
import { useCatalog } from '@/services/catalog';
import { joinLabels } from '@/utils/text';

import { formatSize, formatUnitPrice, getDealLabel, type ListingSummary, PROPERTY_TYPES } from '../listing';
import { PriceLabel } from '../PriceLabel';

export function ListingSummaryCard({ listing }: { listing: ListingSummary }): ReactElement {
  const { source, title, property, layout, tags } = listing;
  const area = useCatalog().findArea(property.areaId);
  const priceNote = source === 'wanted' ? '预算' : formatUnitPrice(property);
  const facts = [
    { label: '户型', value: layout },
    { label: '面积', value: formatSize(property) },
    { label: '类型', value: PROPERTY_TYPES[property.type].label },
  ].filter(({ value }) => value);

  return (
    <Card testID="listing-summary" className="gap-2.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <PriceLabel variant="display" property={property} />
          {priceNote ? (
            <Text variant="caption" color="foreground-muted">
              {priceNote}
            </Text>
          ) : null}
        </View>
        <Tag
          tone={source === 'agency' ? 'info' : 'primary'}
          label={`${source === 'agency' ? '中介' : '个人'}${getDealLabel(source, property.deal)}`}
        />
      </View>
      <Text selectable role="heading" variant="heading">
        {title}
      </Text>
      <View className="flex-row flex-wrap items-center gap-1.5">
        {area && (
          <View className="mr-1 flex-row items-center gap-0.5">
            <Icon name="location-outline" size={14} color="foreground-muted" />
            <Text variant="caption" color="foreground-muted">
              {joinLabels(area.city.name, area.name)}
            </Text>
          </View>
        )}
        {tags.map((tag) => (
          <Tag key={tag} label={tag} />
        ))}
      </View>
      <View className="flex-row rounded-input bg-canvas px-1 py-3">
        {facts.map(({ label, value }) => (
          <View key={label} className="shrink grow items-center">
            <Text variant="heading" numberOfLines={1}>
              {value}
            </Text>
            <Text variant="micro" color="foreground-muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
