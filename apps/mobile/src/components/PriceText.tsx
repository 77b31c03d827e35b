import type { ComponentProps, ReactElement } from 'react';

import { Text } from '@/design-system';

const LEADING_AMOUNT_PATTERN = /^\$?\d[\d,.~-]*/;

interface PriceTextProps extends Pick<
  ComponentProps<typeof Text>,
  'variant' | 'numberOfLines' | 'className' | 'testID'
> {
  price: string | undefined;
}

/** Sets the leading amount of a price such as "$450/月" in the numeric font, which has no Chinese glyphs. */
export function PriceText({ price = '面议', variant, ...textProps }: PriceTextProps): ReactElement {
  const amount = LEADING_AMOUNT_PATTERN.exec(price)?.[0];
  if (!amount) {
    return (
      <Text variant={variant === 'display' ? 'title' : variant} font="bold" color="price" {...textProps}>
        {price}
      </Text>
    );
  }
  return (
    <Text variant={variant} font="numeric" color="price" {...textProps}>
      {amount}
      <Text variant={variant} font="regular" color="price" style={{ fontSize: 13 }}>
        {price.slice(amount.length)}
      </Text>
    </Text>
  );
}
