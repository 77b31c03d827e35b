import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSystemActions } from '@/components';
import { Icon, SectionCard, Tag, Text, Touchable } from '@/design-system';

/** Shows each URL in full, so that the reader can check it before opening it. A long press copies it. */
export function GuideLinks({ links }: { links: Schemas['GuideLink'][] }): ReactElement {
  const { openWebsite, copyText } = useSystemActions();
  return (
    <SectionCard title="参考链接">
      <View className="gap-3">
        {links.map(({ title, url, official }, index) => (
          <Touchable
            key={index}
            role="link"
            onPress={() => openWebsite(url)}
            onLongPress={() => copyText(url, '网址已复制')}
            className="min-h-11 flex-row items-center gap-3"
          >
            <View className="flex-1">
              <View className="flex-row items-center gap-1.5">
                <Text className="shrink">{title}</Text>
                {official && <Tag tone="primary" icon="shield-checkmark" label="官方" />}
              </View>
              <Text variant="caption" color="primary">
                {url}
              </Text>
            </View>
            <Icon name="open-outline" size={18} color="foreground-muted" />
          </Touchable>
        ))}
      </View>
    </SectionCard>
  );
}
