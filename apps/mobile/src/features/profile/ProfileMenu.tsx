import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { openMemberRoute } from '@/components';
import { ListCard, ListRow } from '@/design-system';
import { useDevicesQuery } from '@/features/account';
import { THEME_LABELS } from '@/features/preferences';
import { useIntegrations } from '@/integrations';
import { useSettingsStore } from '@/store/settings.store';

export function ProfileMenu(): ReactElement {
  const { appVersion } = useIntegrations();
  const deviceCount = useDevicesQuery().data?.length;
  const theme = useSettingsStore((settings) => settings.theme);

  return (
    <>
      <ListCard>
        <ListRow
          icon="pricetags-outline"
          title="分类信息"
          value="二手/招聘/求购"
          onPress={() => router.navigate('/classifieds')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="紧急求助"
          value="离线可用"
          onPress={() => router.navigate('/emergency')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="person-circle-outline"
          title="账号与绑定"
          onPress={() => openMemberRoute('/account')}
        />
        <ListRow
          icon="phone-portrait-outline"
          title="设备管理"
          value={deviceCount ? `${deviceCount} 台` : undefined}
          onPress={() => openMemberRoute('/devices')}
        />
        <ListRow icon="ban-outline" title="屏蔽管理" onPress={() => openMemberRoute('/blocks')} />
        <ListRow
          icon="color-palette-outline"
          title="偏好设置"
          value={THEME_LABELS[theme]}
          onPress={() => router.navigate('/preferences')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="chatbox-ellipses-outline"
          title="意见反馈"
          onPress={() => router.navigate('/feedback')}
        />
        <ListRow icon="headset-outline" title="联系客服" onPress={() => router.navigate('/support')} />
        <ListRow
          icon="document-text-outline"
          title="协议与隐私"
          onPress={() => router.navigate('/policies')}
        />
        <ListRow
          icon="information-circle-outline"
          title="关于柬邻"
          value={`版本 ${appVersion}`}
          onPress={() => router.navigate('/about')}
        />
      </ListCard>
    </>
  );
}
