import type { Schemas } from '@jianlin/api-schema';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { HighlightedHeading, Photo } from '@/components';
import { ArtCover, Card, Icon, type IconName, Tag, Text } from '@/design-system';
import { useCatalog } from '@/services/catalog';
import { useRelativeTime } from '@/store/clock.store';
import { joinLabels } from '@/utils/text';

import { GUIDE_SECTIONS } from '../guide-sections';
import { EDITORIAL_BYLINE, GUIDE_TYPES } from '../guide-types';

interface GuideCardProps {
  guide: Schemas['GuideSummary'];
}

export const GuideCard = memo(function GuideCard({ guide }: GuideCardProps): ReactElement {
  const hasThumbnail = guide.type === 'experience' || guide.cover !== undefined;
  return (
    <Card testID="guide-card" onPress={() => router.navigate(`/guides/${guide.id}`)} className="gap-2.5">
      <View className="flex-row gap-3">
        <View className="flex-1 gap-1">
          <HighlightedHeading text={guide.title} highlights={guide.titleHighlights} numberOfLines={2} />
          <Text variant="caption" color="foreground-secondary" numberOfLines={2}>
            {guide.excerpt}
          </Text>
        </View>
        {hasThumbnail && (
          <Photo
            image={guide.cover}
            fallback={<ArtCover source={GUIDE_SECTIONS[guide.section].art} variantKey={guide.id} />}
            className="h-[72px] w-[72px] rounded-image"
          />
        )}
      </View>
      <View className="flex-row items-center gap-2">
        <CardByline guide={guide} />
        <CardActivity guide={guide} />
      </View>
    </Card>
  );
});

function CardByline({ guide }: GuideCardProps): ReactElement {
  const cityName = useCatalog().findCity(guide.city)?.name;
  const age = useRelativeTime(guide.updatedAt);
  const { label, tone } = GUIDE_TYPES[guide.type];
  return (
    <>
      {guide.author ? <Tag label={label} tone={tone} /> : <Tag label="编辑" tone="warning" />}
      <Text variant="caption" color="foreground-muted" numberOfLines={1} className="flex-1">
        {guide.author
          ? joinLabels(guide.author.nickname, cityName, age)
          : joinLabels(EDITORIAL_BYLINE, cityName)}
      </Text>
    </>
  );
}

function CardActivity({ guide }: GuideCardProps): ReactElement {
  const { type, usefulCount, commentCount } = guide;
  if (type === 'question') {
    return (
      <Text variant="caption" font="medium" color={commentCount > 0 ? 'foreground-muted' : 'primary'}>
        {commentCount > 0 ? `${commentCount} 个回答` : '去回答'}
      </Text>
    );
  }
  return (
    <>
      {usefulCount > 0 && <IconCount icon="thumbs-up-outline" label="有用" count={usefulCount} />}
      {commentCount > 0 && <IconCount icon="chatbubble-outline" label="评论" count={commentCount} />}
    </>
  );
}

function IconCount({ icon, label, count }: { icon: IconName; label: string; count: number }): ReactElement {
  return (
    <View role="img" aria-label={`${label} ${count}`} className="flex-row items-center gap-1">
      <Icon name={icon} size={14} color="foreground-muted" />
      <Text variant="caption" color="foreground-muted">
        {count}
      </Text>
    </View>
  );
}
