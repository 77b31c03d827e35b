import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';

import { requireSignIn } from '@/components';
import { ActionBar, LabeledIconButton, Skeleton, Text, Touchable } from '@/design-system';
import { FavoriteButton } from '@/features/favorites';
import { useIntegrations } from '@/integrations';

import { openCommentEditor } from '../editor-routes';
import { GUIDE_TYPES } from '../guide-types';
import { applyUsefulVote, useUsefulVoteMutation } from '../queries';

export function GuideActionBar({ guide }: { guide: Schemas['Guide'] }): ReactElement {
  const commentLabel = `写${GUIDE_TYPES[guide.type].commentNoun}`;
  return (
    <ActionBar>
      <Touchable
        aria-label={commentLabel}
        onPress={() => openCommentEditor(guide.id)}
        className="mr-1 min-h-11 flex-1 justify-center rounded-full bg-surface-muted px-4"
      >
        <Text color="foreground-secondary">{`${commentLabel}…`}</Text>
      </Touchable>
      <UsefulButton guide={guide} />
      <FavoriteButton target={{ guide }} />
    </ActionBar>
  );
}

/** Reserves the height of a `GuideActionBar` while the guide loads. */
export function GuideActionBarSkeleton(): ReactElement {
  return (
    <ActionBar>
      <Skeleton className="mr-1 h-11 flex-1" />
      <Skeleton className="mx-1 h-9 w-9" />
      <Skeleton className="mx-1 h-9 w-9" />
    </ActionBar>
  );
}

function UsefulButton({ guide }: { guide: Schemas['Guide'] }): ReactElement {
  const { system } = useIntegrations();
  const vote = useUsefulVoteMutation(guide.id);
  // The requested vote shows while its request runs, so a failure rolls back by itself.
  const { isUseful, usefulCount } = vote.isPending ? applyUsefulVote(guide, vote.variables) : guide;

  function toggleVote(): void {
    system.playHaptic();
    vote.mutate(!isUseful);
  }

  return (
    <LabeledIconButton
      icon={isUseful ? 'thumbs-up' : 'thumbs-up-outline'}
      color={isUseful ? 'primary' : undefined}
      label={usefulCount > 0 ? `有用 ${usefulCount}` : '有用'}
      spokenLabel={isUseful ? `取消有用 ${usefulCount}` : undefined}
      onPress={() => requireSignIn(toggleVote)}
    />
  );
}
