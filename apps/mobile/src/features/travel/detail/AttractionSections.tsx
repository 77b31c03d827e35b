import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MapPreview, RatingSummary, useStartNavigation } from '@/components';
import { Card, Icon, SectionCard, Tag, Text } from '@/design-system';
import { useCatalog } from '@/services/catalog';
import { joinLabels } from '@/utils/text';

interface SectionProps {
  attraction: Schemas['Attraction'];
}

interface AttractionSummaryCardProps {
  attraction: Schemas['AttractionSummary'];
  details: Schemas['AttractionDetails'] | undefined;
}

export function AttractionSummaryCard({ attraction, details }: AttractionSummaryCardProps): ReactElement {
  const city = useCatalog().findCity(attraction.city);
  const otherNames = joinLabels(details?.englishName, details?.khmerName);
  return (
    <Card className="gap-1.5">
      <View>
        <Text selectable role="heading" variant="title">
          {attraction.name}
        </Text>
        {otherNames ? (
          <Text selectable variant="caption" color="foreground-muted">
            {otherNames}
          </Text>
        ) : null}
      </View>
      <RatingSummary rating={attraction.rating} />
      <View className="mt-0.5 flex-row flex-wrap gap-1.5">
        {city && <Tag tone="primary" label={city.name} />}
        {attraction.tags.map((tag, index) => (
          <Tag key={index} label={tag} />
        ))}
      </View>
    </Card>
  );
}

export function AttractionArticle({ attraction: { name, location, details } }: SectionProps): ReactElement {
  const startNavigation = useStartNavigation();
  return (
    <>
      <SectionCard title="景点介绍">
        <Text selectable color="foreground-secondary">
          {details.intro}
        </Text>
      </SectionCard>
      {details.transport || location ? (
        <SectionCard title="交通与建议">
          <View className="gap-3">
            {details.transport ? (
              <Text selectable color="foreground-secondary">
                {details.transport}
              </Text>
            ) : null}
            {location && (
              <MapPreview
                destination={{ name, location }}
                onPress={() => startNavigation({ name, location })}
              />
            )}
          </View>
        </SectionCard>
      ) : null}
      {details.tips.length > 0 && (
        <SectionCard title="旅行贴士">
          <View className="gap-2.5">
            {details.tips.map((tip, index) => (
              <View key={index} className="flex-row gap-2">
                <View className="pt-0.5">
                  <Icon name="checkmark-circle" size={17} color="primary" />
                </View>
                <Text selectable color="foreground-secondary" className="flex-1">
                  {tip}
                </Text>
              </View>
            ))}
          </View>
        </SectionCard>
      )}
    </>
  );
}

export function AttractionCredits({ attraction: { photos, location } }: SectionProps): ReactElement {
  const photoCredits = photos.map((photo, index) => `图 ${index + 1}：${photo.credit}`);
  const lines = [
    ...(photos.length > 0 ? photoCredits : ['封面为柬邻绘制的示意插画，并非实景。']),
    location && '位置数据：© OpenStreetMap 贡献者（ODbL）、geoBoundaries（CC BY 4.0）。',
    '开放时间和票价可能调整，请以现场公告为准。',
  ];
  return (
    <View className="gap-0.5 px-1">
      <Text role="heading" variant="caption" font="medium" color="foreground-secondary">
        图片与资料来源
      </Text>
      <Text selectable variant="caption" color="foreground-muted">
        {lines.filter(Boolean).join('\n')}
      </Text>
    </View>
  );
}
