import shopArt from '@lobehub/fluent-emoji-3d/assets/1f3ea.webp';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { QueryState, ScrollContent, SignInGate, StateView } from '@/components';
import { ListCard, Screen, SearchField, TextButton } from '@/design-system';
import { CitySelect } from '@/features/location';
import { useCityId } from '@/store/user-location.store';
import { normalizeQuery } from '@/utils/text';
import { useDebouncedValue } from '@/utils/use-debounced-value';

import { useSimilarShopsQuery } from './queries';
import { ClaimableShopRow } from './ShopSummary';

export function FindShopScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const keyword = normalizeQuery(useDebouncedValue(searchText));

  return (
    <Screen title="查找我的店" headerRight={<CitySelect />}>
      <SignInGate message="登录后可以认领店铺">
        <SearchField
          autoFocus
          placeholder="输入店名或店铺电话"
          value={searchText}
          onChangeText={setSearchText}
          className="mx-4 mb-2"
        />
        <ScrollContent>
          {keyword ? (
            <ShopMatches keyword={keyword} />
          ) : (
            <StateView art={shopArt} title="先找到你的店" message="中文名、英文名或高棉文名都可以搜" />
          )}
        </ScrollContent>
      </SignInGate>
    </Screen>
  );
}

function openOnboarding(): void {
  router.replace('/shops/onboard');
}

function ShopMatches({ keyword }: { keyword: string }): ReactElement {
  const query = useSimilarShopsQuery({ name: keyword, phone: keyword, city: useCityId() });
  return (
    <QueryState query={query}>
      {({ items }) =>
        items.length === 0 ? (
          <StateView
            title="没有找到这家店"
            message="检查一下城市和店名，或者直接申请入驻"
            action={{ label: '新店入驻', onPress: openOnboarding }}
          />
        ) : (
          <>
            <ListCard>
              {items.map((shop) => (
                <ClaimableShopRow key={shop.id} shop={shop} />
              ))}
            </ListCard>
            <TextButton hasChevron color="primary" label="都不是，申请新店入驻" onPress={openOnboarding} />
          </>
        )
      }
    </QueryState>
  );
}
