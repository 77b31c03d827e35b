import { createPersistedStore } from './persisted-store';

const MAX_RECENT_SEARCH_COUNT = 10;

const useRecentSearchesStore = createPersistedStore<{ terms: string[] }>(
  { terms: [] },
  { name: 'recent-searches', isPrivate: true },
);

/** Newest first. */
export function useRecentSearches(): string[] {
  return useRecentSearchesStore((state) => state.terms);
}

export function addRecentSearch(term: string): void {
  useRecentSearchesStore.setState(({ terms }) => ({
    terms: [term, ...terms.filter((other) => other !== term)].slice(0, MAX_RECENT_SEARCH_COUNT),
  }));
}

export function clearRecentSearches(): void {
  useRecentSearchesStore.setState({ terms: [] });
}
