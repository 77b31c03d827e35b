import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSystemActions } from '@/components';
import { Art, Icon, Text, Touchable } from '@/design-system';

import { WEBSITE_ART } from './website-art';

/** The URL wraps and is never truncated, because its end is what tells a look-alike from the real site. */
export function WebsiteRow({ website }: { website: Schemas['Website'] }): ReactElement {
  const { openWebsite, copyText } = useSystemActions();
  return (
    <Touchable
      role="link"
      onPress={() => openWebsite(website.url)}
      onLongPress={() => copyText(website.url, '网址已复制')}
      className="flex-row items-center gap-2.5 py-3"
    >
      <View className="h-10 w-10 items-center justify-center rounded-image bg-surface-muted">
        <Art source={WEBSITE_ART[website.icon] ?? WEBSITE_ART.globe} size={26} />
      </View>
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text font="medium" className="flex-1">
            {website.title}
          </Text>
          <Icon name="open-outline" size={16} color="foreground-muted" />
        </View>
        <Text variant="caption" color="primary">
          https://
          <Text variant="caption" font="medium" color="primary">
            {website.url.replace(/^https:\/\/|\/$/g, '')}
          </Text>
        </Text>
        <Text variant="micro" color="foreground-muted">{`运营方：${website.operator}`}</Text>
      </View>
    </Touchable>
  );
}
