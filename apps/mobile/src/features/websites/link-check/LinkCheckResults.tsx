import linkArt from '@lobehub/fluent-emoji-3d/assets/1f517.webp';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StateView } from '@/components';
import { Card, Divider, Icon, Notice, Text, TONES } from '@/design-system';
import { cn } from '@/utils/cn';

import { WebsiteRow } from '../WebsiteRow';
import type { LinkCheck, LinkWarning } from './check-links';

/** No verdict calls a link safe: the check knows only whether its host is on the list. */
const VERDICTS = {
  unlisted: {
    tone: 'danger',
    icon: 'close-circle',
    title: '不在收录名单中',
    advice: '我们无法确认它的来历。不要在里面填写护照、验证码或付款；要办事，请从“常用网站”进入官网。',
  },
  irregular: {
    tone: 'warning',
    icon: 'alert-circle',
    title: '域名已收录，但链接写法异常',
    advice: '请不要点开原链接，改从下面的入口进入。',
  },
  listed: {
    tone: 'info',
    icon: 'information-circle',
    title: '域名与收录的官网一致',
    advice: '这只说明域名相同，不代表发消息的人可信。建议从下面的入口进入。',
  },
} as const;

const WARNING_TEXTS: Record<LinkWarning, string> = {
  credentials: '链接里带有 @，它前面的部分可以随意伪造，实际打开的可能是另一个网站。',
  unicode: '域名里有特殊字符，可能是用长得很像的字母冒充官网。',
  not_https: '链接不是以 https 开头的。',
  port: '域名后面多了端口号，收录的网址里没有。',
};

export function LinkCheckResults({ checks }: { checks: LinkCheck[] }): ReactElement {
  if (checks.length === 0) {
    return (
      <StateView
        art={linkArt}
        title="没有找到网址"
        message="请长按消息里的链接，选择“复制链接”后再粘贴过来"
      />
    );
  }
  const unlistedCount = checks.filter((check) => !check.website).length;
  return (
    <>
      {checks.length > 1 && unlistedCount > 0 && (
        <Notice
          tone="danger"
          icon="warning"
        >{`找到 ${checks.length} 个网址，其中 ${unlistedCount} 个没有收录。真假链接混在一起是常见的骗术。`}</Notice>
      )}
      {checks.map((check, index) => (
        <LinkCheckCard key={index} check={check} />
      ))}
    </>
  );
}

function getVerdict({ website, warnings }: LinkCheck): keyof typeof VERDICTS {
  if (!website) return 'unlisted';
  return warnings.length > 0 ? 'irregular' : 'listed';
}

function LinkCheckCard({ check }: { check: LinkCheck }): ReactElement {
  const { tone, icon, title, advice } = VERDICTS[getVerdict(check)];
  const { color, background } = TONES[tone];
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={24} color={color} />
        <Text role="heading" variant="heading" color={color} className="flex-1">
          {title}
        </Text>
      </View>
      <View className={cn('rounded-input px-3 py-2.5', background)}>
        <Text variant="heading">{check.host}</Text>
        {check.warnings.map((warning) => (
          <Text key={warning} variant="caption" color={color}>
            {WARNING_TEXTS[warning]}
          </Text>
        ))}
      </View>
      <Text color="foreground-secondary">{advice}</Text>
      {check.website && (
        <View className="-mb-3">
          <Divider />
          <WebsiteRow website={check.website} />
        </View>
      )}
    </Card>
  );
}
