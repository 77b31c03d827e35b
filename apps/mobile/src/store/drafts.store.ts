import { createPersistedStore } from './persisted-store';

interface Draft {
  /** Fixed when the draft starts, so that a submission retried after a restart addresses the same post. */
  postId: string;
  values: object;
}

const useDraftsStore = createPersistedStore<Record<string, Draft | undefined>>(
  {},
  { name: 'drafts', isPrivate: true },
);

export function getDraft(key: string): Draft | undefined {
  return useDraftsStore.getState()[key];
}

export function useHasDraft(key: string): boolean {
  return useDraftsStore((drafts) => drafts[key] !== undefined);
}

export function saveDraft(key: string, draft: Draft): void {
  useDraftsStore.setState({ [key]: draft });
}

export function deleteDraft(key: string): void {
  useDraftsStore.setState({ [key]: undefined });
}
