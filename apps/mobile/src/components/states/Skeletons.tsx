import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton } from '@/design-system';

/** Cards with a thumbnail beside three lines. */
export function ThumbnailCardSkeletons({ count = 5 }: { count?: number }): ReactElement[] {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index} className="flex-row items-center gap-3 p-3">
      <Skeleton className="h-24 w-24 rounded-image" />
      <View className="flex-1 gap-3.5">
        <Skeleton className="h-4 w-3/5" />
        <Skeleton className="h-3 w-2/5" />
        <Skeleton className="h-3 w-4/5" />
      </View>
    </Card>
  ));
}

/** Cards with a title and lines of text. */
export function TextCardSkeletons({ count = 3 }: { count?: number }): ReactElement[] {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index} className="gap-3.5 py-5">
      <Skeleton className="h-4 w-2/5" />
      <Skeleton className="h-3 w-full" />
      <Skeleton className="h-3 w-3/4" />
    </Card>
  ));
}
