import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { PagedList, ScrollContent, StateView, TextCardSkeletons } from '@/components';
import { BackButton, Chip, ChipGroup, Screen, SearchField, Section } from '@/design-system';
import { normalizeQuery } from '@/utils/text';
import { useDebouncedValue } from '@/utils/use-debounced-value';

import { openGuideEditor } from '../editor-routes';
import { useGuideListQuery } from '../queries';
import { GuideCard } from './GuideCard';

const COMMON_TOPICS = [
  '续签',
  '住址登记',
  '劳工证',
  '居住证明',
  '开户',
  '零申报',
  '护照丢了',
  '电费',
  '报警',
];
const RECOMMENDED_GUIDE_COUNT = 3;

export function GuideSearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const query = useDebouncedValue(normalizeQuery(text));

  function searchTopic(topic: string): void {
    Keyboard.dismiss();
    setText(topic);
  }

  return (
    <Screen>
      <View className="flex-row items-center pb-2 pl-1.5 pr-4 pt-0.5">
        <BackButton />
        <SearchField
          autoFocus
          variant="outlined"
          placeholder="搜指南的标题和正文"
          value={text}
          onChangeText={setText}
          className="flex-1"
        />
      </View>
      {query ? (
        <SearchResults key={query} query={query} />
      ) : (
        <ScrollContent>
          <Section title="常办事项">
            <ChipGroup>
              {COMMON_TOPICS.map((topic) => (
                <Chip key={topic} label={topic} onPress={() => searchTopic(topic)} />
              ))}
            </ChipGroup>
          </Section>
          <RecommendedGuides />
        </ScrollContent>
      )}
    </Screen>
  );
}

function RecommendedGuides(): ReactElement | null {
  const guides = useGuideListQuery({ sort: 'recommended' }).data?.pages[0]?.items ?? [];
  if (guides.length === 0) return null;
  return (
    <Section title="推荐阅读">
      <View className="gap-3">
        {guides.slice(0, RECOMMENDED_GUIDE_COUNT).map((guide) => (
          <GuideCard key={guide.id} guide={guide} />
        ))}
      </View>
    </Section>
  );
}

function SearchResults({ query }: { query: string }): ReactElement {
  const results = useGuideListQuery({ query });
  return (
    <PagedList
      query={results}
      renderItem={(guide) => <GuideCard guide={guide} />}
      skeleton={<TextCardSkeletons count={4} />}
      empty={
        <StateView
          title="没有找到相关指南"
          message="换个说法再搜，或者问问办过的邻居"
          action={{ label: '去提问', onPress: () => openGuideEditor({ type: 'question' }) }}
        />
      }
      unit="篇"
    />
  );
}
