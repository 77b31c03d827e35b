import type { Schemas } from '@jianlin/api-schema';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DividedList, Icon, SectionCard, Tag, Text, type Tone, Touchable } from '@/design-system';

const CONTENT_TYPES: Record<
  Schemas['ContentType'],
  { label: string; tone: Tone; buildHref(id: string): Href }
> = {
  guide: { label: '指南', tone: 'primary', buildHref: (id) => `/guides/${id}` },
  attraction: { label: '景点', tone: 'warning', buildHref: (id) => `/attractions/${id}` },
  website: { label: '网站', tone: 'info', buildHref: (id) => ({ pathname: '/websites', params: { id } }) },
  agency_listing: { label: '房源', tone: 'danger', buildHref: (id) => `/housing/agency/${id}` },
  user_listing: { label: '房源', tone: 'danger', buildHref: (id) => `/housing/personal/${id}` },
  classified: { label: '信息', tone: 'neutral', buildHref: (id) => `/classifieds/${id}` },
};

export function RelatedContent({ matches }: { matches: Schemas['ContentMatch'][] }): ReactElement | null {
  if (matches.length === 0) return null;
  return (
    <SectionCard title="相关内容">
      <View className="-mb-3 -mt-1">
        <DividedList>
          {matches.map(({ type, id, title }) => {
            const { label, tone, buildHref } = CONTENT_TYPES[type];
            return (
              <Touchable
                key={id}
                onPress={() => router.navigate(buildHref(id))}
                className="min-h-12 flex-row items-center gap-2"
              >
                <Tag label={label} tone={tone} />
                <Text numberOfLines={1} className="flex-1">
                  {title}
                </Text>
                <Icon name="chevron-forward" size={14} color="foreground-muted" />
              </Touchable>
            );
          })}
        </DividedList>
      </View>
    </SectionCard>
  );
}
