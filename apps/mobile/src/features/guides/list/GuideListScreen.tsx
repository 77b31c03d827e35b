import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ANY_OPTION, PagedList, POST_KINDS, SelectFilter, StateView, TextCardSkeletons } from '@/components';
import { FloatingButton, IconButton, Screen, TextTabs } from '@/design-system';
import { toEntryOptions, useCatalog } from '@/services/catalog';
import { joinLabels } from '@/utils/text';

import { openGuideEditor } from '../editor-routes';
import { GUIDE_SECTIONS } from '../guide-sections';
import { TYPE_OPTIONS } from '../guide-types';
import { type GuideFilters, useGuideListQuery } from '../queries';
import { GuideCard } from './GuideCard';
import { SectionTiles } from './SectionTiles';

const SORT_OPTIONS = [
  { value: 'recommended', label: '推荐' },
  { value: 'newest', label: '最新' },
  { value: 'unanswered', label: '待回答' },
] as const;

export function GuideListScreen(): ReactElement {
  const [filters, setFilters] = useState<GuideFilters>({ sort: 'recommended' });
  const query = useGuideListQuery(filters);
  const { section, type } = filters;

  return (
    <Screen
      title={joinLabels('办事指南', section && GUIDE_SECTIONS[section].label)}
      headerRight={
        <IconButton
          icon="search-outline"
          label="搜索指南"
          onPress={() => router.navigate('/guides/search')}
        />
      }
    >
      <PagedList
        query={query}
        header={<FilterHeader filters={filters} onChange={setFilters} />}
        renderItem={(guide) => <GuideCard guide={guide} />}
        skeleton={<TextCardSkeletons count={4} />}
        empty={<NoGuidesView filters={filters} onChange={setFilters} />}
        unit="篇"
        hasFloatingButton
      />
      <FloatingButton label="分享 / 提问" onPress={() => openGuideEditor({ section, type })} />
    </Screen>
  );
}

interface FilterProps {
  filters: GuideFilters;
  onChange: (filters: GuideFilters) => void;
}

function FilterHeader({ filters, onChange }: FilterProps): ReactElement {
  const cityOptions = toEntryOptions(useCatalog().cities);
  return (
    <View className="gap-1.5 pb-1.5">
      <SectionTiles value={filters.section} onChange={(section) => onChange({ ...filters, section })} />
      <View className="-ml-2 flex-row items-center justify-between">
        <TextTabs
          options={SORT_OPTIONS}
          value={filters.sort ?? 'recommended'}
          onChange={(sort) =>
            onChange({ ...filters, sort, type: sort === 'unanswered' ? undefined : filters.type })
          }
        />
        <View className="flex-row gap-2 py-1.5">
          <SelectFilter
            label="城市"
            options={[ANY_OPTION, ...cityOptions]}
            value={filters.city}
            onChange={(city) => onChange({ ...filters, city })}
          />
          {filters.sort !== 'unanswered' && (
            <SelectFilter
              label="类型"
              options={[ANY_OPTION, ...TYPE_OPTIONS]}
              value={filters.type}
              onChange={(type) => onChange({ ...filters, type })}
            />
          )}
        </View>
      </View>
    </View>
  );
}

function NoGuidesView({ filters, onChange }: FilterProps): ReactElement {
  const isUnanswered = filters.sort === 'unanswered';
  return (
    <StateView
      art={POST_KINDS[isUnanswered ? 'comment' : 'guide'].art}
      title={isUnanswered ? '没有等待回答的问题' : '这里还没有内容'}
      message="换个条件看看，或者分享你的经验和问题"
      action={{ label: '查看全部指南', onPress: () => onChange({ sort: 'recommended' }) }}
    />
  );
}
