import type { Schemas } from '@jianlin/api-schema';
import { useState } from 'react';

import { getErrorCode } from '@/services/api-error';

import { fetchPost } from './queries';

type ModeratedPost = Schemas['ModeratedPost'];

interface OpenPost {
  post: ModeratedPost;
  /** The post was loaded again because its author edited it during the review. */
  isReloaded?: boolean;
}

interface QueueSelection extends Partial<OpenPost> {
  pendingPosts: ModeratedPost[];
  openPost: (post: ModeratedPost) => void;
  openAdjacentPost: (offset: 1 | -1) => void;
  /** Waits for a decision on the open post, then opens the next post or the edited revision. */
  applyDecision: (decision: Promise<unknown>) => Promise<void>;
}

export function getRevisionKey({ state }: ModeratedPost): string {
  return `${state.id}:${state.revision}`;
}

/** Holds a copy of the open post, so that no reload of the queue replaces what the moderator is reading. */
export function useOpenPost(queuedPosts: ModeratedPost[]): QueueSelection {
  const [open, setOpen] = useState<OpenPost>();
  // The queue still lists a decided post until its reload arrives.
  const [decidedKeys, setDecidedKeys] = useState<string[]>([]);
  const pendingPosts = queuedPosts.filter((post) => !decidedKeys.includes(getRevisionKey(post)));
  const openIndex = pendingPosts.findIndex(({ state }) => state.id === open?.post.state.id);

  if (!open && pendingPosts[0]) setOpen({ post: pendingPosts[0] });

  function openAdjacentPost(offset: 1 | -1): void {
    const post = pendingPosts[openIndex + offset];
    if (post) setOpen({ post });
  }

  function advancePast(decidedPost: ModeratedPost): void {
    const post = pendingPosts[openIndex + 1];
    setDecidedKeys((keys) => [...keys, getRevisionKey(decidedPost)]);
    setOpen(post && { post });
  }

  async function applyDecision(decision: Promise<unknown>): Promise<void> {
    if (!open) return;
    try {
      await decision;
      advancePast(open.post);
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'stale_revision') setOpen({ post: await fetchPost(open.post.state.id), isReloaded: true });
      if (code === 'invalid_transition' || code === 'not_found') advancePast(open.post);
      throw error;
    }
  }

  return { ...open, pendingPosts, openPost: (post) => setOpen({ post }), openAdjacentPost, applyDecision };
}
