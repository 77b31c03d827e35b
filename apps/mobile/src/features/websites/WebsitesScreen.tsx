import type { Schemas } from '@jianlin/api-schema';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryState, ScrollContent, StateView } from '@/components';
import { Card, Icon, ListCard, Notice, Screen, Section, Text } from '@/design-system';

import { useWebsitesQuery } from './queries';
import { WEBSITE_ART } from './website-art';
import { WebsiteRow } from './WebsiteRow';

type Website = Schemas['Website'];

export function WebsitesScreen(): ReactElement {
  const query = useWebsitesQuery();
  return (
    <Screen title="常用网站">
      <Notice tone="warning" icon="warning" title="谨防钓鱼网站" className="mx-4 mb-2">
        填写护照或付款前，请核对完整网址。
      </Notice>
      <ScrollContent onRefresh={query.refetch} className="gap-1.5">
        <LinkCheckEntry />
        <QueryState query={query}>{(websites) => <WebsiteGroups websites={websites} />}</QueryState>
      </ScrollContent>
    </Screen>
  );
}

function LinkCheckEntry(): ReactElement {
  return (
    <Card onPress={() => router.navigate('/websites/check')} className="flex-row items-center gap-3 p-3">
      <View className="h-9 w-9 items-center justify-center rounded-full bg-primary-subtle">
        <Icon name="shield-checkmark" size={18} color="primary" />
      </View>
      <View className="flex-1">
        <Text font="medium">收到链接，拿不准？</Text>
        <Text variant="caption" color="foreground-muted">
          查查是不是收录的官网
        </Text>
      </View>
      <View className="min-h-8 justify-center rounded-full bg-primary-subtle px-3.5">
        <Text variant="caption" font="bold" color="primary">
          核对
        </Text>
      </View>
    </Card>
  );
}

/** The route's `id` names a hit of the main search, which is repeated at the top. */
function WebsiteGroups({ websites }: { websites: Website[] }): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const searchHits = websites.filter((website) => website.id === id);
  const categories = [...new Set(websites.map((website) => website.category))];
  if (websites.length === 0)
    return <StateView art={WEBSITE_ART.globe} title="还没有收录网站" message="请稍后下拉刷新" />;
  return (
    <>
      {searchHits.length > 0 && <WebsiteGroup title="你要找的网站" websites={searchHits} />}
      {categories.map((category) => (
        <WebsiteGroup
          key={category}
          title={category}
          websites={websites.filter((website) => website.category === category)}
        />
      ))}
    </>
  );
}

function WebsiteGroup({ title, websites }: { title: string; websites: Website[] }): ReactElement {
  return (
    <Section title={title}>
      <ListCard>
        {websites.map((website) => (
          <WebsiteRow key={website.id} website={website} />
        ))}
      </ListCard>
    </Section>
  );
}
