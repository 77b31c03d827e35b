import type { ReactElement } from 'react';

import { PriceText } from '@/components';

import { formatPrice, type Property } from './listing';

interface PriceLabelProps {
  property: Property;
  variant?: 'title' | 'display';
}

export function PriceLabel({ property, variant = 'title' }: PriceLabelProps): ReactElement {
  return (
    <PriceText testID="listing-price" price={formatPrice(property)} variant={variant} numberOfLines={1} />
  );
}
