import type { ReactElement } from 'react';

import { Text } from '@/design-system';

import { formatPrice, type Property } from './listing';

interface PriceLabelProps {
  property: Property;
  variant?: 'title' | 'display';
}

export function PriceLabel({ property, variant = 'title' }: PriceLabelProps): ReactElement {
  const { amount, unit } = formatPrice(property);
  return (
    <Text
      testID="listing-price"
      variant={variant}
      font={property.priceUsd ? 'numeric' : 'bold'}
      color="price"
      numberOfLines={1}
    >
      {amount}
      <Text variant="caption" color="price">
        {unit}
      </Text>
    </Text>
  );
}
