import type { Schemas } from '@jianlin/api-schema';
import compassArt from '@lobehub/fluent-emoji-3d/assets/1f9ed.webp';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { FilterBar, PagedList, StateView } from '@/components';
import { RadioChips, Screen, SearchField, TextButton } from '@/design-system';
import { toEntryOptions, useCatalog } from '@/services/catalog';
import { normalizeQuery } from '@/utils/text';
import { useDebouncedValue } from '@/utils/use-debounced-value';

import { AttractionGridSkeleton, AttractionTile, FeaturedAttractionCard } from './AttractionCards';
import { type AttractionFilters, useAttractionListQuery } from './queries';

export function AttractionListScreen(): ReactElement {
  const { cities } = useCatalog();
  const [cityId, setCityId] = useState<Schemas['CityID']>();
  const [searchText, setSearchText] = useState('');
  const keyword = normalizeQuery(useDebouncedValue(searchText));
  // A search covers every city; clearing it returns to the chosen one.
  const filters: AttractionFilters = keyword ? { query: keyword } : { city: cityId };
  const query = useAttractionListQuery(filters);
  const isFeatured = (index: number): boolean => index === 0 && !keyword;

  function selectCity(nextCityId: Schemas['CityID'] | undefined): void {
    setSearchText('');
    setCityId(nextCityId);
  }

  function openMap(): void {
    router.navigate({ pathname: '/attractions/map', params: filters.city && { city: filters.city } });
  }

  return (
    <Screen
      title="旅游攻略"
      headerRight={
        <TextButton icon="map-outline" label="地图" color="foreground" onPress={openMap} className="pr-1" />
      }
    >
      <SearchField
        placeholder="搜索所有城市的景点"
        value={searchText}
        onChangeText={setSearchText}
        className="mx-4 mb-1"
      />
      <FilterBar>
        <RadioChips
          variant="solid"
          options={[{ value: undefined, label: '全部' }, ...toEntryOptions(cities)]}
          value={filters.city}
          onChange={selectCity}
        />
      </FilterBar>
      <PagedList
        key={JSON.stringify(filters)}
        query={query}
        unit="个景点"
        columnCount={2}
        getColumnSpan={(_, index) => (isFeatured(index) ? 2 : 1)}
        renderItem={(attraction, index) =>
          isFeatured(index) ? (
            <FeaturedAttractionCard attraction={attraction} />
          ) : (
            <AttractionTile attraction={attraction} />
          )
        }
        skeleton={<AttractionGridSkeleton />}
        empty={
          <StateView
            art={compassArt}
            title={keyword ? '没有找到这个景点' : '这里还没有收录景点'}
            message="可以搜“吴哥”“海岛”“日落”，或者换个城市看看"
            action={{ label: '查看全部景点', onPress: () => selectCity(undefined) }}
          />
        }
      />
    </Screen>
  );
}
