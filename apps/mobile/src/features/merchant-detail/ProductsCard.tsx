import type { Schemas } from '@jianlin/api-schema';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { showImages } from '@/components';
import { SectionCard, Sheet, Text, TextButton } from '@/design-system';
import { ProductTile } from '@/features/merchants';

const PREVIEW_PRODUCT_COUNT = 3;

export function ProductsCard({
  merchant: { products, categoryId },
}: {
  merchant: Schemas['Merchant'];
}): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const action = products.length > PREVIEW_PRODUCT_COUNT && (
    <TextButton hasChevron label={`全部 ${products.length} 件`} onPress={() => setIsSheetOpen(true)} />
  );
  return (
    <SectionCard title="在售商品" action={action}>
      <ProductGrid products={products.slice(0, PREVIEW_PRODUCT_COUNT)} categoryId={categoryId} />
      <Sheet isOpen={isSheetOpen} title="全部商品" onClose={() => setIsSheetOpen(false)}>
        <Text variant="caption" color="foreground-muted" className="pb-3">
          价格以店内为准，购买请直接联系商家。
        </Text>
        <ProductGrid products={products} categoryId={categoryId} />
      </Sheet>
    </SectionCard>
  );
}

function ProductGrid({
  products,
  categoryId,
}: {
  products: Schemas['Product'][];
  categoryId: string;
}): ReactElement {
  return (
    <View className="-mx-1 flex-row flex-wrap gap-y-3">
      {products.map((product) => {
        const { image } = product;
        return (
          <ProductTile
            key={product.id}
            product={product}
            categoryId={categoryId}
            className="w-1/3 px-1"
            onPress={image && (() => showImages([image]))}
          />
        );
      })}
    </View>
  );
}
