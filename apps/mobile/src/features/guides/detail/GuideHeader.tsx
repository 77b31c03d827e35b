import type { Schemas } from '@jianlin/api-schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppLogo, Avatar } from '@/components';
import { ListCard, ListRow, Tag, Text } from '@/design-system';
import { useCatalog } from '@/services/catalog';
import { useNowMs } from '@/store/clock.store';
import { joinLabels } from '@/utils/text';
import { formatDate } from '@/utils/time';

import { GUIDE_SECTIONS } from '../guide-sections';
import { EDITORIAL_BYLINE, GUIDE_TYPES } from '../guide-types';

interface GuideHeaderProps {
  guide: Schemas['Guide'] | Schemas['GuideSummary'];
}

/** The part of an article that its list row can fill. */
export function GuideHeader({ guide }: GuideHeaderProps): ReactElement {
  return (
    <View testID="guide-header" className="gap-3">
      <Text selectable role="heading" font="bold" style={{ fontSize: 24, lineHeight: 34 }}>
        {guide.title}
      </Text>
      <ArticleByline guide={guide} />
      {guide.section === 'safety' && (
        <ListCard>
          <ListRow
            isDestructive
            icon="call"
            title="紧急求助"
            subtitle="直接拨打报警、急救和使馆电话"
            onPress={() => router.navigate('/emergency')}
          />
        </ListCard>
      )}
    </View>
  );
}

function ArticleByline({ guide }: GuideHeaderProps): ReactElement {
  const cityName = useCatalog().findCity(guide.city)?.name;
  const updateDate = formatDate('state' in guide ? guide.state.submittedAt : guide.updatedAt, useNowMs());
  const { author } = guide;
  const { label, tone } = GUIDE_TYPES[guide.type];
  return (
    <View className="flex-row items-center gap-2.5">
      {author ? <Avatar nickname={author.nickname} /> : <AppLogo size={36} />}
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text font="medium" numberOfLines={1} className="flex-1">
            {author?.nickname ?? EDITORIAL_BYLINE}
          </Text>
          {author && <Tag label={label} tone={tone} />}
          <Tag label={GUIDE_SECTIONS[guide.section].label} />
        </View>
        <Text variant="micro" color="foreground-muted">
          {joinLabels(`${updateDate}更新`, cityName, !author && '以官方最新规定为准')}
        </Text>
      </View>
    </View>
  );
}
