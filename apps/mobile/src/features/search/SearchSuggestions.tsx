import type { ReactElement } from 'react';

import { ScrollContent } from '@/components';
import { DividedList, Icon, Text, Touchable } from '@/design-system';
import { useDebouncedValue } from '@/utils/use-debounced-value';

import { useSuggestionsQuery } from './queries';

interface SearchSuggestionsProps {
  query: string;
  onSearch: (term: string) => void;
}

/** The first row searches the typed text, so the list is useful while suggestions load or fail. */
export function SearchSuggestions({ query, onSearch }: SearchSuggestionsProps): ReactElement {
  const suggestions = useSuggestionsQuery(useDebouncedValue(query)).data?.items ?? [];
  return (
    <ScrollContent>
      <DividedList>
        {[...new Set([query, ...suggestions])].map((term) => (
          <Touchable
            key={term}
            onPress={() => onSearch(term)}
            className="min-h-12 flex-row items-center gap-2.5 px-3.5"
          >
            <Icon name="search-outline" size={16} color={term === query ? 'primary' : 'foreground-muted'} />
            <Text color={term === query ? 'primary' : 'foreground'} numberOfLines={1} className="flex-1">
              {term === query ? `搜索“${term}”` : term}
            </Text>
          </Touchable>
        ))}
      </DividedList>
    </ScrollContent>
  );
}
