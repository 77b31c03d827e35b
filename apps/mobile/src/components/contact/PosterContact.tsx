import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  ActionBar,
  Button,
  Icon,
  IconButton,
  type IconName,
  ListCard,
  showToast,
  Skeleton,
  Text,
  Touchable,
} from '@/design-system';
import { useIntegrations } from '@/integrations';
import { useIsSignedIn } from '@/store/session.store';
import { formatPhone } from '@/utils/phone';

import { Avatar } from '../Avatar';
import { InfoRow } from '../InfoRow';
import { PhoneRow } from './PhoneRow';
import { useSystemActions } from './use-system-actions';
import { requireSignIn } from '../sign-in/require-sign-in';

export interface PosterContact {
  name: string;
  /** An E.164 number, or display text when masked. */
  phone?: string;
  /** A username without @, or display text when masked. */
  telegram?: string;
  isMasked: boolean;
}

/** The footer of a listing or a classified: who posted it, and the main way to reach them. */
export function PosterContactBar({ contact }: { contact: PosterContact }): ReactElement {
  const { name, phone, telegram, isMasked } = contact;
  const { callPhone } = useSystemActions();
  const openTelegram = useOpenTelegram();
  const reveal = useContactReveal();

  function renderAction(): ReactNode {
    if (isMasked) {
      return (
        <Button
          icon="lock-closed"
          label={`${reveal.label}${phone ? '电话' : '联系方式'}`}
          onPress={reveal.onPress}
        />
      );
    }
    if (phone)
      return <Button icon="call" label="拨打电话" className="px-7" onPress={() => callPhone(phone)} />;
    return telegram ? (
      <Button icon="paper-plane" label="Telegram 联系" onPress={() => openTelegram(telegram)} />
    ) : null;
  }

  return (
    <ActionBar>
      <Avatar nickname={name} size={42} />
      <View className="flex-1 pl-1">
        <Text font="medium" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="foreground-muted" numberOfLines={1}>
          {formatMainContact(contact)}
        </Text>
      </View>
      {renderAction()}
    </ActionBar>
  );
}

/** Reserves the height of a `PosterContactBar` while the contact loads. */
export function PosterContactBarSkeleton(): ReactElement {
  return (
    <ActionBar>
      <Skeleton className="h-[42px] w-[42px]" />
      <View className="flex-1 gap-2.5 pl-1">
        <Skeleton className="h-3.5 w-14" />
        <Skeleton className="h-3 w-20" />
      </View>
      <Skeleton className="h-12 w-36" />
    </ActionBar>
  );
}

/** Every way to reach the poster, with copy buttons. */
export function PosterContactCard({
  contact: { phone, telegram, isMasked },
}: {
  contact: PosterContact;
}): ReactElement {
  if (isMasked) {
    return (
      <ListCard>
        {phone ? <MaskedRow icon="call-outline" label="电话" text={phone} /> : null}
        {telegram ? <MaskedRow icon="paper-plane-outline" label="Telegram" text={`@${telegram}`} /> : null}
      </ListCard>
    );
  }
  return (
    <ListCard>
      {phone ? <PhoneRow phone={phone} /> : null}
      {telegram ? <TelegramRow username={telegram} /> : null}
    </ListCard>
  );
}

function formatMainContact({ phone, telegram, isMasked }: PosterContact): string {
  if (!phone) return `@${telegram}`;
  return isMasked ? phone : formatPhone(phone);
}

function MaskedRow({ icon, label, text }: { icon: IconName; label: string; text: string }): ReactElement {
  const reveal = useContactReveal();
  const hint = (
    <>
      <Text variant="caption" font="medium" color="primary">
        {reveal.label}
      </Text>
      <Icon name="chevron-forward" size={14} color="primary" />
    </>
  );
  return (
    <Touchable aria-label={`${label}已隐藏，${reveal.label}`} onPress={reveal.onPress}>
      <InfoRow icon={icon} trailing={hint}>
        <Text>{text}</Text>
      </InfoRow>
    </Touchable>
  );
}

function TelegramRow({ username }: { username: string }): ReactElement {
  const { copyText } = useSystemActions();
  const openTelegram = useOpenTelegram();
  const actions = (
    <>
      <IconButton
        variant="tinted"
        icon="copy-outline"
        label={`复制 @${username}`}
        onPress={() => copyText(`@${username}`, '用户名已复制')}
      />
      <IconButton
        variant="tinted"
        icon="paper-plane"
        label="打开 Telegram"
        onPress={() => openTelegram(username)}
      />
    </>
  );
  return (
    <InfoRow icon="paper-plane-outline" trailing={actions}>
      <Text numberOfLines={1}>{`@${username}`}</Text>
    </InfoRow>
  );
}

function useOpenTelegram(): (username: string) => Promise<void> {
  const { system } = useIntegrations();
  return (username) =>
    system
      .openUrl(`https://t.me/${username}`)
      .catch(() => showToast('没能打开 Telegram，可以复制用户名后再搜索'));
}

/** A member sees a masked contact only in a response cached before sign-in, so pressing reloads it. */
function useContactReveal(): { label: string; onPress: () => void } {
  const queryClient = useQueryClient();
  return useIsSignedIn()
    ? { label: '查看', onPress: () => void queryClient.refetchQueries({ type: 'active', stale: true }) }
    : { label: '登录查看', onPress: () => requireSignIn() };
}
