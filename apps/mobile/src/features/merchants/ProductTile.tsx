import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Photo, PriceText } from '@/components';
import { Text, Touchable } from '@/design-system';

import { MerchantArtCover } from './MerchantCard';

interface ProductTileProps {
  product: Schemas['Product'];
  /** The merchant's category, whose art stands in for a missing image. */
  categoryId: string;
  caption?: string;
  className?: string;
  onPress?: () => void;
}

export function ProductTile({
  product,
  categoryId,
  caption,
  className,
  onPress,
}: ProductTileProps): ReactElement {
  const Container = onPress ? Touchable : View;
  return (
    <Container className={className} onPress={onPress}>
      <Photo
        image={product.image}
        fallback={<MerchantArtCover merchant={{ id: product.id, categoryId }} />}
        className="mb-1.5 aspect-[4/3] rounded-image"
      />
      <Text variant="caption" numberOfLines={2}>
        {product.name}
      </Text>
      {product.priceText ? <PriceText price={product.priceText} variant="caption" numberOfLines={2} /> : null}
      {caption ? (
        <Text variant="micro" color="foreground-muted" numberOfLines={1}>
          {caption}
        </Text>
      ) : null}
    </Container>
  );
}
