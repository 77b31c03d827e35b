import type { Schemas } from '@jianlin/api-schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryState, ScrollContent, SignInGate, TextCardSkeletons } from '@/components';
import { Button, confirmAction, type IconName, ListCard, ListRow, Screen, Tag, Text } from '@/design-system';
import { useRelativeTime } from '@/store/clock.store';

import { useDevicesQuery, useRevokeDeviceMutation } from './queries';

const PLATFORM_ICONS: Record<Schemas['DevicePlatform'], IconName> = {
  ios: 'logo-apple',
  android: 'logo-android',
  web: 'desktop-outline',
};

export function DevicesScreen(): ReactElement {
  const query = useDevicesQuery();
  return (
    <Screen title="设备管理">
      <SignInGate message="登录后可以查看和移除已登录的设备">
        <ScrollContent onRefresh={query.refetch}>
          <QueryState query={query} skeleton={<TextCardSkeletons count={2} />}>
            {(devices) => (
              <ListCard>
                {devices.map((device) => (
                  <DeviceRow key={device.id} device={device} />
                ))}
              </ListCard>
            )}
          </QueryState>
          <Text variant="caption" color="foreground-muted" className="px-1">
            如果有不认识的设备，请立即移除，并到“账号与绑定”检查登录方式。
          </Text>
        </ScrollContent>
      </SignInGate>
    </Screen>
  );
}

function DeviceRow({ device }: { device: Schemas['Device'] }): ReactElement {
  const age = useRelativeTime(device.lastSeenAt);
  const mutation = useRevokeDeviceMutation();

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `移除“${device.name}”？`,
      message: '这台设备会立即退出登录。',
      confirmLabel: '确认移除',
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(device.id);
  }

  return (
    <View className="py-1.5">
      <ListRow
        icon={PLATFORM_ICONS[device.platform]}
        title={device.name}
        subtitle={device.current ? '正在使用' : `最近使用：${age}`}
        trailing={
          device.current ? (
            <Tag tone="primary" label="本机" />
          ) : (
            <Button
              variant="neutral"
              size="small"
              label="移除"
              aria-label={`移除 ${device.name}`}
              isLoading={mutation.isPending}
              onPress={confirmRevocation}
            />
          )
        }
      />
    </View>
  );
}
