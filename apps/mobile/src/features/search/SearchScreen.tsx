import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { LabeledIconButton, Screen, SearchField, type TextInputHandle } from '@/design-system';
import { DEFAULT_FILTERS, useMerchantFilters } from '@/features/merchants';
import { addRecentSearch } from '@/store/recent-searches.store';
import { cn } from '@/utils/cn';
import { buildRouteParams } from '@/utils/route-params';
import { normalizeQuery } from '@/utils/text';

import { useCountSearchMutation } from './queries';
import { SearchLanding } from './SearchLanding';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

export function SearchScreen(): ReactElement {
  // The home search bar passes a new `focusedAt` on each press, to ask for the keyboard.
  const { focusedAt } = useLocalSearchParams<{ focusedAt?: string }>();
  const { filters, updateFilters } = useMerchantFilters();
  const countSearchMutation = useCountSearchMutation();
  const inputRef = useRef<TextInputHandle>(null);
  // Text that has been typed but not submitted. While it is null, the field shows the route's query.
  const [draft, setDraft] = useState<string | null>(null);
  const text = draft ?? filters.query ?? '';
  const query = normalizeQuery(text);
  const showsResults = query !== undefined && draft === null;

  useEffect(() => {
    if (focusedAt) inputRef.current?.focus();
  }, [focusedAt]);

  function changeText(nextText: string): void {
    setDraft(nextText || null);
    if (nextText === '') updateFilters(DEFAULT_FILTERS);
  }

  function submitSearch(term: string): void {
    Keyboard.dismiss();
    setDraft(null);
    updateFilters({ query: term, allCities: false });
    addRecentSearch(term);
    countSearchMutation.mutate(term);
  }

  return (
    <Screen>
      <View className={cn('flex-row items-center gap-1 px-4 pb-1 pt-1.5', showsResults && 'pr-1.5')}>
        <SearchField
          ref={inputRef}
          variant="outlined"
          placeholder="搜商家、服务或行业，支持拼音"
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => query && submitSearch(query)}
          className="flex-1"
        />
        {showsResults && (
          <LabeledIconButton
            icon="map-outline"
            label="地图"
            onPress={() => router.navigate({ pathname: '/merchants/map', params: buildRouteParams(filters) })}
          />
        )}
      </View>
      {query === undefined && <SearchLanding onSearch={submitSearch} />}
      {query !== undefined && !showsResults && <SearchSuggestions query={query} onSearch={submitSearch} />}
      {showsResults && <SearchResults query={query} filters={filters} onFiltersChange={updateFilters} />}
    </Screen>
  );
}
