import type { Schemas } from '@jianlin/api-schema';
import { router, useLocalSearchParams } from 'expo-router';

import { openMemberRoute } from '@/components';

/** A member has one review per target, so the target also identifies the review to edit. */
export type ReviewTarget = { targetType: Schemas['ReviewTargetType']; targetId: string };

export function useRouteTarget(): ReviewTarget {
  const { targetType, targetId } = useLocalSearchParams<ReviewTarget>();
  return { targetType, targetId };
}

export function openTargetDetail({ targetType, targetId }: ReviewTarget): void {
  router.navigate(targetType === 'merchant' ? `/merchants/${targetId}` : `/attractions/${targetId}`);
}

export function openReviewList(target: ReviewTarget): void {
  router.navigate({ pathname: '/reviews', params: target });
}

export function openReviewEditor(target: ReviewTarget): void {
  openMemberRoute({ pathname: '/reviews/edit', params: target });
}
