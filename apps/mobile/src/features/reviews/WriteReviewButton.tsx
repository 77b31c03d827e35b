import type { ReactElement } from 'react';

import { LabeledIconButton } from '@/design-system';

import { useReviewSummaryQuery } from './queries';
import { openReviewEditor, type ReviewTarget } from './review-target';

/** For a detail screen's action bar. The owner of the shop gets no button. */
export function WriteReviewButton(target: ReviewTarget): ReactElement | null {
  const summary = useReviewSummaryQuery(target).data;
  if (summary?.isOwnShop) return null;
  return (
    <LabeledIconButton
      icon="create-outline"
      label={summary?.ownReview ? '改评价' : '写评价'}
      onPress={() => openReviewEditor(target)}
    />
  );
}
