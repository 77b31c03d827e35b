import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSystemActions } from '@/components';
import { Icon, IconButton, type IconName, showToast, Text } from '@/design-system';
import { useIntegrations } from '@/integrations';
import { formatPhone } from '@/utils/phone';

interface ChannelKind {
  label: string;
  icon: IconName;
  /** WeChat has no link that opens a chat, so its id can only be copied. */
  link?: { urlPrefix: string; label: string; icon: IconName };
}

const CHANNEL_KINDS: Record<Schemas['SupportChannelKind'], ChannelKind> = {
  phone: {
    label: '电话',
    icon: 'call-outline',
    link: { urlPrefix: 'tel:', label: '拨打客服电话', icon: 'call' },
  },
  email: {
    label: '邮箱',
    icon: 'mail-outline',
    link: { urlPrefix: 'mailto:', label: '给客服写邮件', icon: 'mail' },
  },
  telegram: {
    label: 'Telegram',
    icon: 'paper-plane-outline',
    link: { urlPrefix: 'https://t.me/', label: '打开 Telegram', icon: 'paper-plane' },
  },
  wechat: { label: '微信', icon: 'logo-wechat' },
};

/** The address has a line of its own, so that it does not break mid-word beside the buttons. */
export function SupportChannelRow({
  channel: { kind, value, note },
}: {
  channel: Schemas['SupportChannel'];
}): ReactElement {
  const { system } = useIntegrations();
  const { copyText } = useSystemActions();
  const { label, icon, link } = CHANNEL_KINDS[kind];

  const actions = (
    <>
      <IconButton
        variant="tinted"
        icon="copy-outline"
        label={`复制${label}`}
        onPress={() => copyText(value)}
      />
      {link && (
        <IconButton
          variant="tinted"
          icon={link.icon}
          label={link.label}
          onPress={() =>
            system.openUrl(link.urlPrefix + value).catch(() => showToast('没能打开，可以复制后再联系'))
          }
        />
      )}
    </>
  );

  return (
    <View className="pb-3.5 pt-2">
      <View className="flex-row items-center">
        <Icon name={icon} size={18} color="foreground-muted" />
        <Text variant="caption" color="foreground-muted" className="flex-1 px-2">
          {label}
        </Text>
        {actions}
      </View>
      <Text selectable variant="heading">
        {kind === 'phone' ? formatPhone(value) : value}
      </Text>
      {note ? (
        <Text variant="caption" color="foreground-muted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
