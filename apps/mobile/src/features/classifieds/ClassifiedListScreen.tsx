import type { Schemas } from '@jianlin/api-schema';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PagedList, openMemberRoute, SelectFilter, StateView } from '@/components';
import { FloatingButton, Notice, Screen, SearchField, TextTabs } from '@/design-system';
import { toEntryOptions, useCatalog } from '@/services/catalog';
import { useCityId } from '@/store/user-location.store';
import { normalizeQuery } from '@/utils/text';
import { useDebouncedValue } from '@/utils/use-debounced-value';

import { CATEGORY_OPTIONS, parseCategory } from './categories';
import { ClassifiedCard } from './ClassifiedCard';
import { useClassifiedListQuery } from './queries';

const TAB_OPTIONS = [{ value: 'all', label: '全部' }, ...CATEGORY_OPTIONS];

export function ClassifiedListScreen(): ReactElement {
  const category = parseCategory(useLocalSearchParams<{ category?: string }>().category);
  const { cities } = useCatalog();
  const [city, setCity] = useState<Schemas['CityID'] | undefined>(useCityId());
  const [searchText, setSearchText] = useState('');
  const filters = { category, city, query: normalizeQuery(useDebouncedValue(searchText)) };
  const query = useClassifiedListQuery(filters);
  const cityOptions = [{ value: undefined, label: '全部城市' }, ...toEntryOptions(cities)];

  function openEditor(): void {
    openMemberRoute({ pathname: '/classifieds/edit', params: { category } });
  }

  return (
    <Screen title="分类信息">
      <SearchField
        placeholder="搜物品、职位或单位"
        value={searchText}
        onChangeText={setSearchText}
        className="mx-4"
      />
      <View className="flex-row items-center justify-between gap-2 py-1.5 pl-1.5 pr-4">
        <TextTabs
          options={TAB_OPTIONS}
          value={category ?? 'all'}
          onChange={(tab) => router.setParams({ category: tab })}
        />
        <SelectFilter label="城市" options={cityOptions} value={city} onChange={setCity} />
      </View>
      <PagedList
        key={JSON.stringify(filters)}
        query={query}
        hasFloatingButton
        header={
          category === 'job' && (
            <Notice tone="warning" icon="shield-checkmark" className="mb-3">
              先核实单位再面试，不交钱，不交护照。
            </Notice>
          )
        }
        renderItem={(classified) => <ClassifiedCard classified={classified} />}
        empty={
          <StateView
            title={filters.query ? '没有找到相关信息' : '这里还没有信息'}
            message={city ? '其他城市也许有你要找的' : '你也可以自己发一条，免费展示 30 天'}
            action={
              city
                ? { label: '查看全部城市', onPress: () => setCity(undefined) }
                : { label: '去发布', onPress: openEditor }
            }
          />
        }
      />
      <FloatingButton label="发布" onPress={openEditor} />
    </Screen>
  );
}
