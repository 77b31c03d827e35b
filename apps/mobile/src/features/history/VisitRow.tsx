import islandArt from '@lobehub/fluent-emoji-3d/assets/1f3dd-fe0f.webp';
import houseArt from '@lobehub/fluent-emoji-3d/assets/1f3e1.webp';
import storeArt from '@lobehub/fluent-emoji-3d/assets/1f3ea.webp';
import labelArt from '@lobehub/fluent-emoji-3d/assets/1f3f7-fe0f.webp';
import bookArt from '@lobehub/fluent-emoji-3d/assets/1f4d6.webp';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Photo } from '@/components';
import { ArtCover, Icon, Tag, Text, Touchable } from '@/design-system';
import { removeVisit, type Visit } from '@/store/history.store';

const VISIT_TYPES = {
  merchant: { label: '商家', art: storeArt, pathname: '/merchants/[id]' },
  guide: { label: '指南', art: bookArt, pathname: '/guides/[id]' },
  attraction: { label: '景点', art: islandArt, pathname: '/attractions/[id]' },
  agency_listing: { label: '房源', art: houseArt, pathname: '/housing/agency/[id]' },
  personal_listing: { label: '房源', art: houseArt, pathname: '/housing/personal/[id]' },
  classified: { label: '分类信息', art: labelArt, pathname: '/classifieds/[id]' },
} as const;

export function VisitRow({ visit: { type, id, title, subtitle, image } }: { visit: Visit }): ReactElement {
  const { label, art, pathname } = VISIT_TYPES[type];
  return (
    <View className="flex-row items-center">
      <Touchable
        onPress={() => router.navigate({ pathname, params: { id } })}
        className="flex-1 flex-row items-center gap-3 py-3"
      >
        <Photo
          image={image}
          fallback={<ArtCover source={art} variantKey={id} />}
          className="h-14 w-14 rounded-image"
        />
        <View className="flex-1 gap-1">
          <Text font="medium" numberOfLines={1}>
            {title}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <Tag label={label} />
            <Text variant="caption" color="foreground-muted" numberOfLines={1} className="flex-1">
              {subtitle}
            </Text>
          </View>
        </View>
      </Touchable>
      <Touchable
        aria-label={`删除记录：${title}`}
        onPress={() => removeVisit(id)}
        className="-mr-3 h-11 w-11 items-center justify-center"
      >
        <Icon name="close" size={16} color="foreground-muted" />
      </Touchable>
    </View>
  );
}
