import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RatingSummary } from '@/components';
import { Card, Tag, Text, Touchable } from '@/design-system';
import { RecommendedBadge } from '@/features/merchants';
import { openReviewList } from '@/features/reviews';
import { useCatalog } from '@/services/catalog';
import { countCharacters, joinLabels } from '@/utils/text';

import type { PartialMerchant } from './partial-merchant';

const MAX_TAG_LENGTH = 12;

export function MerchantSummaryCard({ merchant }: { merchant: PartialMerchant }): ReactElement {
  const catalog = useCatalog();
  const otherNames = joinLabels(
    ...[merchant.englishName, merchant.khmerName].filter((name) => name !== merchant.name),
  );
  return (
    <Card className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Text selectable role="heading" variant="title" className="shrink">
          {merchant.name}
        </Text>
        {merchant.recommended && <RecommendedBadge />}
      </View>
      {otherNames ? (
        <Text selectable variant="caption" color="foreground-muted" className="-mt-1">
          {otherNames}
        </Text>
      ) : null}
      <Touchable
        hitSlop={{ top: 13, bottom: 13 }}
        onPress={() => openReviewList({ targetType: 'merchant', targetId: merchant.id })}
        className="flex-row flex-wrap items-center gap-x-2.5"
      >
        <RatingSummary rating={merchant.rating} />
        <Text variant="caption" color="foreground-muted">
          {joinLabels(
            catalog.findCategory(merchant.categoryId)?.name,
            catalog.findArea(merchant.areaId)?.name,
          )}
        </Text>
      </Touchable>
      {merchant.scope ? <BusinessScope scope={merchant.scope} /> : null}
    </Card>
  );
}

/** A list of short items becomes tags; a sentence stays a sentence. */
function BusinessScope({ scope }: { scope: string }): ReactElement {
  const items = [...new Set(scope.split(/\s*[、，,；;\n]\s*/).filter(Boolean))];
  if (items.some((item) => countCharacters(item) > MAX_TAG_LENGTH)) {
    return <Text variant="caption" color="foreground-secondary">{`经营范围：${scope}`}</Text>;
  }
  return (
    <View role="group" aria-label="经营范围" className="mt-0.5 flex-row flex-wrap gap-1.5">
      {items.map((item) => (
        <Tag key={item} label={item} />
      ))}
    </View>
  );
}
