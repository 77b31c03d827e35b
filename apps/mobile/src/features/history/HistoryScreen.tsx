import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ScrollContent, StateView } from '@/components';
import { confirmAction, ListCard, ListRow, Screen, Text, TextButton, TextTabs } from '@/design-system';
import { clearVisits, useVisits } from '@/store/history.store';
import { clearRecentSearches, useRecentSearches } from '@/store/recent-searches.store';

import { VisitList } from './VisitList';

const TABS = [
  { value: 'visits', label: '浏览记录' },
  { value: 'searches', label: '搜索记录' },
] as const;

export function HistoryScreen(): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('visits');
  const visitCount = useVisits().length;
  const searchCount = useRecentSearches().length;
  const showsVisits = tab === 'visits';
  const hasEntries = (showsVisits ? visitCount : searchCount) > 0;

  async function confirmClearing(): Promise<void> {
    const title = showsVisits ? '清空浏览记录？' : '清空搜索记录？';
    const clearEntries = showsVisits ? clearVisits : clearRecentSearches;
    if (await confirmAction({ title, confirmLabel: '确认清空', isDestructive: true })) clearEntries();
  }

  return (
    <Screen
      title="足迹"
      headerRight={hasEntries && <TextButton icon="trash-outline" label="清空" onPress={confirmClearing} />}
    >
      <View className="px-2">
        <TextTabs options={TABS} value={tab} onChange={setTab} />
      </View>
      <ScrollContent key={tab}>
        {showsVisits ? <VisitList /> : <SearchList />}
        {hasEntries && (
          <Text variant="caption" color="foreground-muted" className="text-center">
            足迹只保存在这部手机上
          </Text>
        )}
      </ScrollContent>
    </Screen>
  );
}

function SearchList(): ReactElement {
  const terms = useRecentSearches();
  if (terms.length === 0) {
    return (
      <StateView
        title="还没有搜索记录"
        message="最近 10 次搜索会留在这里"
        action={{ label: '去搜索', onPress: () => router.dismissTo('/search') }}
      />
    );
  }
  return (
    <View className="pt-2">
      <ListCard>
        {terms.map((query) => (
          <ListRow
            key={query}
            icon="search-outline"
            title={query}
            onPress={() => router.dismissTo({ pathname: '/search', params: { query } })}
          />
        ))}
      </ListCard>
    </View>
  );
}
