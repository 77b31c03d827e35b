import { openMemberRoute } from '@/components';

import type { GuideSection } from './guide-sections';
import type { GuideType } from './guide-types';

/** What a new guide starts with. */
export type GuidePresets = { type?: GuideType; section?: GuideSection };

export function openGuideEditor(presets: GuidePresets): void {
  openMemberRoute({ pathname: '/guides/edit', params: presets });
}

export function openCommentEditor(guideId: string): void {
  openMemberRoute({ pathname: '/guides/comment', params: { guideId } });
}
