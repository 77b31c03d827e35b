import type { ReactElement } from 'react';

import { ScrollContent } from '@/components';
import { ListCard, ListRow, Screen, Section } from '@/design-system';

import { PolicyLinks } from './PolicyLinks';

export function PoliciesScreen(): ReactElement {
  return (
    <Screen title="协议与隐私">
      <ScrollContent>
        <PolicyLinks />
        <Section title="隐私要点">
          <ListCard>
            <ListRow
              icon="location-outline"
              title="位置只用来算距离"
              subtitle="只在手机上保存 24 小时，不在后台定位"
            />
            <ListRow icon="image-outline" title="照片不带拍摄地点" subtitle="上传前会去除位置等信息" />
            <ListRow
              icon="eye-off-outline"
              title="没有广告，不做追踪"
              subtitle="不跨应用追踪，不出售个人信息"
            />
            <ListRow
              icon="trash-outline"
              title="账号随时可以删除"
              subtitle="在“账号与绑定”里办理，立即生效"
            />
          </ListCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
