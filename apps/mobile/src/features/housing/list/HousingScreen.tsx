import houseArt from '@lobehub/fluent-emoji-3d/assets/1f3e1.webp';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PagedList, QueryFilter, openMemberRoute, StateView, TextCardSkeletons } from '@/components';
import { BackButton, FloatingButton, Screen, TextButton, TextTabs } from '@/design-system';
import { buildRouteParams } from '@/utils/route-params';

import { CLEARED_FILTERS, hasNarrowingFilter, type ListingFilters } from '../filters/listing-filters';
import { ListingFilterBar } from '../filters/ListingFilterBar';
import { type ListingFilterProps, useListingFilters } from '../filters/use-listing-filters';
import { useListingsQuery } from '../queries';
import { ListingCard } from './ListingCard';
import { WantedCard } from './WantedCard';

const SEGMENTS = [
  { value: 'rent', label: '中介租房' },
  { value: 'sale', label: '中介买房' },
  { value: 'personal', label: '个人房源' },
  { value: 'wanted', label: '求租求购' },
] as const;

export function HousingScreen(): ReactElement {
  const filterProps = useListingFilters();
  const { filters, onChange } = filterProps;
  const query = useListingsQuery(filters);
  const isWanted = filters.source === 'wanted';

  function selectSegment(segment: (typeof SEGMENTS)[number]['value']): void {
    const isAgency = segment === 'rent' || segment === 'sale';
    onChange({
      source: isAgency ? 'agency' : segment,
      deal: isAgency ? segment : undefined,
      minPriceUsd: undefined,
      maxPriceUsd: undefined,
    });
  }

  function openMap(): void {
    router.navigate({ pathname: '/housing/map', params: buildRouteParams(filters) });
  }

  return (
    <Screen>
      <View className="flex-row items-center py-1 pl-1.5 pr-4">
        <BackButton />
        <QueryFilter placeholder="搜房源或小区" {...filterProps} />
        {filters.source === 'agency' && (
          <TextButton icon="map-outline" label="地图" color="foreground" className="ml-3" onPress={openMap} />
        )}
      </View>
      <View className="px-2">
        <TextTabs
          options={SEGMENTS}
          value={filters.source === 'agency' ? (filters.deal ?? 'rent') : filters.source}
          onChange={selectSegment}
        />
      </View>
      <ListingFilterBar {...filterProps} />
      <PagedList
        key={JSON.stringify(filters)}
        hasFloatingButton
        query={query}
        unit={isWanted ? '条' : '套'}
        skeleton={isWanted ? <TextCardSkeletons /> : undefined}
        getSectionTitle={(listing) =>
          filters.sort === 'nearest' && !listing.location ? '位置未知' : undefined
        }
        renderItem={(listing) =>
          isWanted ? <WantedCard listing={listing} /> : <ListingCard listing={listing} />
        }
        empty={<NoListingsView {...filterProps} />}
      />
      <FloatingButton label="发布" onPress={() => openEditor(filters)} />
    </Screen>
  );
}

function openEditor({ source, deal }: ListingFilters): void {
  openMemberRoute({ pathname: '/housing/edit', params: { source, deal } });
}

function NoListingsView({ filters, onChange }: ListingFilterProps): ReactElement {
  const subject = filters.source === 'wanted' ? '需求' : '房源';
  if (hasNarrowingFilter(filters)) {
    return (
      <StateView
        title={`没有符合条件的${subject}`}
        message="放宽预算或换个区域试试"
        action={{ label: '清除筛选', onPress: () => onChange(CLEARED_FILTERS) }}
      />
    );
  }
  if (filters.source === 'agency') {
    return (
      <StateView
        art={houseArt}
        title="这个城市暂时没有中介房源"
        message="可以先看看房东自己发布的"
        action={{ label: '看个人房源', onPress: () => onChange({ source: 'personal' }) }}
      />
    );
  }
  return (
    <StateView
      art={houseArt}
      title={`还没有人发布${subject}`}
      message="发布免费，审核通过后同城的人都能看到"
      action={{ label: `发布${subject}`, onPress: () => openEditor(filters) }}
    />
  );
}
