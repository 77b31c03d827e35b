import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppLogo, ScrollContent, useSystemActions } from '@/components';
import { Icon, ListCard, ListRow, Screen, Section, Text } from '@/design-system';
import { useIntegrations } from '@/integrations';
import { joinLabels } from '@/utils/text';

const CREDITS = [
  {
    name: '© OpenStreetMap contributors',
    usage: '地点与坐标',
    license: 'ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { name: 'geoBoundaries', usage: '行政区域', license: 'CC BY 4.0', url: 'https://www.geoboundaries.org' },
  {
    name: 'Microsoft Fluent Emoji',
    usage: '插图',
    license: 'MIT',
    url: 'https://github.com/microsoft/fluentui-emoji',
  },
  { name: 'Ionicons', usage: '图标', license: 'MIT', url: 'https://ionic.io/ionicons' },
  {
    name: 'Noto Sans SC、Noto Sans Khmer',
    usage: '字体',
    license: 'SIL OFL 1.1',
    url: 'https://fonts.google.com/noto',
  },
  {
    name: 'Poppins',
    usage: '数字字体',
    license: 'SIL OFL 1.1',
    url: 'https://fonts.google.com/specimen/Poppins',
  },
  { name: 'OpenCC', usage: '繁简转换', license: 'Apache 2.0', url: 'https://github.com/BYVoid/OpenCC' },
];

export function AboutScreen(): ReactElement {
  const { appVersion } = useIntegrations();
  const { openWebsite } = useSystemActions();
  return (
    <Screen title="关于柬邻">
      <ScrollContent>
        <View className="items-center gap-1 py-5">
          <AppLogo size={76} />
          <Text variant="title" className="mt-2">
            柬邻
          </Text>
          <Text color="foreground-secondary">柬埔寨华人生活指南</Text>
          <Text variant="caption" color="foreground-muted">{`版本 ${appVersion}`}</Text>
        </View>
        <Section title="数据与素材致谢">
          <ListCard>
            {CREDITS.map(({ name, usage, license, url }) => (
              <ListRow
                key={name}
                title={name}
                subtitle={joinLabels(usage, license)}
                trailing={<Icon name="open-outline" size={16} color="foreground-muted" />}
                onPress={() => openWebsite(url)}
              />
            ))}
          </ListCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
