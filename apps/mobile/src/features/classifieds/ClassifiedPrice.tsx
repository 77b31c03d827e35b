import type { ReactElement } from 'react';

import { Text } from '@/design-system';

interface ClassifiedPriceProps {
  priceText: string | undefined;
  variant: 'display' | 'heading';
}

/** Emphasizes the leading amount of a price such as "$450/月". */
export function ClassifiedPrice({ priceText = '面议', variant }: ClassifiedPriceProps): ReactElement {
  const amount = /^\$?\d[\d,.~-]*/.exec(priceText)?.[0];
  if (!amount) {
    return (
      <Text variant={variant === 'display' ? 'title' : variant} color="price" className="flex-1">
        {priceText}
      </Text>
    );
  }
  return (
    <Text variant={variant} font="numeric" color="price" className="flex-1">
      {amount}
      <Text variant={variant} font="medium" color="price" style={{ fontSize: 13 }}>
        {priceText.slice(amount.length)}
      </Text>
    </Text>
  );
}
