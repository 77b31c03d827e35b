import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Stars } from '@/components';
import { Text } from '@/design-system';

interface RatingOverviewProps {
  rating: Schemas['Rating'];
  /** From 1 star to 5. */
  starCounts: number[];
}

/** The average beside the distribution. */
export function RatingOverview({ rating, starCounts }: RatingOverviewProps): ReactElement {
  return (
    <View className="flex-row items-center gap-5">
      <View className="items-center gap-1 pl-1">
        <Text font="numeric" style={{ fontSize: 40, lineHeight: 48 }}>
          {rating.average.toFixed(1)}
        </Text>
        <Stars value={rating.average} size={14} />
        <Text variant="micro" color="foreground-muted">{`${rating.count} 条评价`}</Text>
      </View>
      <View className="flex-1 gap-0.5">
        {[5, 4, 3, 2, 1].map((stars) => (
          <DistributionRow
            key={stars}
            stars={stars}
            count={starCounts[stars - 1] ?? 0}
            totalCount={rating.count}
          />
        ))}
      </View>
    </View>
  );
}

interface DistributionRowProps {
  stars: number;
  count: number;
  totalCount: number;
}

function DistributionRow({ stars, count, totalCount }: DistributionRowProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${stars} 星 ${count} 条`}
      className="flex-row items-center gap-2"
    >
      <Text variant="micro" color="foreground-muted">{`${stars}星`}</Text>
      <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-surface-muted">
        <View className="h-full rounded-full bg-accent" style={{ width: `${(100 * count) / totalCount}%` }} />
      </View>
      <Text variant="micro" color="foreground-muted" className="min-w-5 text-right">
        {count}
      </Text>
    </View>
  );
}
