import fireArt from '@lobehub/fluent-emoji-3d/assets/1f525.webp';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryState, ScrollContent, TextCardSkeletons } from '@/components';
import { Art, Card, Chip, ChipGroup, Section, Text, TextButton, Touchable } from '@/design-system';
import { clearRecentSearches, useRecentSearches } from '@/store/recent-searches.store';

import { MapEntryCard } from './MapEntryCard';
import { useTrendingTermsQuery } from './queries';

const HIGHLIGHTED_RANK_COUNT = 3;

/** What the search tab shows before anything is typed. */
export function SearchLanding({ onSearch }: { onSearch: (term: string) => void }): ReactElement {
  const recentSearches = useRecentSearches();
  const trendingQuery = useTrendingTermsQuery();
  return (
    <ScrollContent onRefresh={trendingQuery.refetch} className="pt-2.5">
      {recentSearches.length > 0 && (
        <Section
          title="最近搜索"
          action={<TextButton icon="trash-outline" label="清空" onPress={clearRecentSearches} />}
        >
          <View role="group" aria-label="最近搜索" className="pb-2">
            <ChipGroup>
              {recentSearches.map((term) => (
                <Chip key={term} label={term} onPress={() => onSearch(term)} />
              ))}
            </ChipGroup>
          </View>
        </Section>
      )}
      <QueryState query={trendingQuery} skeleton={<TextCardSkeletons count={1} />}>
        {({ items }) => items.length > 0 && <TrendingCard terms={items} onSearch={onSearch} />}
      </QueryState>
      <MapEntryCard />
    </ScrollContent>
  );
}

function TrendingCard({
  terms,
  onSearch,
}: {
  terms: string[];
  onSearch: (term: string) => void;
}): ReactElement {
  return (
    <Card className="pb-2">
      <View className="flex-row items-center gap-1.5 pb-1">
        <Art source={fireArt} size={18} />
        <Text role="heading" variant="heading">
          热门搜索
        </Text>
      </View>
      <View className="flex-row flex-wrap">
        {terms.map((term, index) => (
          <Touchable
            key={term}
            aria-label={term}
            onPress={() => onSearch(term)}
            className="min-h-11 w-1/2 flex-row items-center pr-2"
          >
            <Text
              font="numeric"
              color={index < HIGHLIGHTED_RANK_COUNT ? 'price' : 'foreground-muted'}
              className="min-w-6"
            >
              {index + 1}
            </Text>
            <Text numberOfLines={1} className="flex-1">
              {term}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}
