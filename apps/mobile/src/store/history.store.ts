import { useEffect, useEffectEvent } from 'react';

import type { DisplayImage } from '@/utils/image';

import { createPersistedStore } from './persisted-store';

const MAX_VISIT_COUNT = 100;

interface VisitTarget {
  type: 'merchant' | 'guide' | 'attraction' | 'agency_listing' | 'personal_listing' | 'classified';
  id: string;
  title: string;
  subtitle?: string;
  image?: DisplayImage;
  /** The member who posted it, so that blocking them can remove it. */
  authorId?: string;
}

export interface Visit extends VisitTarget {
  visitedAtMs: number;
}

const useHistoryStore = createPersistedStore<{ visits: Visit[] }>(
  { visits: [] },
  { name: 'history', isPrivate: true },
);

/** Newest first, with each target once. */
export function useVisits(): Visit[] {
  return useHistoryStore((state) => state.visits);
}

/** Adds the target of a detail screen to the browse history. */
export function useRecordVisit(target: VisitTarget): void {
  const recordVisit = useEffectEvent(() => {
    const otherVisits = useHistoryStore.getState().visits.filter((visit) => visit.id !== target.id);
    useHistoryStore.setState({
      visits: [{ ...target, visitedAtMs: Date.now() }, ...otherVisits].slice(0, MAX_VISIT_COUNT),
    });
  });
  useEffect(() => recordVisit(), [target.id, target.title]);
}

export function removeVisit(id: string): void {
  useHistoryStore.setState(({ visits }) => ({ visits: visits.filter((visit) => visit.id !== id) }));
}

export function removeVisitsByAuthor(authorId: string): void {
  useHistoryStore.setState(({ visits }) => ({
    visits: visits.filter((visit) => visit.authorId !== authorId),
  }));
}

export function clearVisits(): void {
  useHistoryStore.setState({ visits: [] });
}
