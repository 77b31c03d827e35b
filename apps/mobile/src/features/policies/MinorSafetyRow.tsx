import type { ReactElement } from 'react';

import { Icon, ListRow, showToast } from '@/design-system';
import { useIntegrations } from '@/integrations';

export function MinorSafetyRow(): ReactElement {
  const { apiUrl, system } = useIntegrations();
  return (
    <ListRow
      icon="shield-checkmark-outline"
      title="未成年人安全标准"
      trailing={<Icon name="open-outline" size={16} color="foreground-muted" />}
      onPress={() =>
        system
          .openBrowser(`${apiUrl}/pages/minor-safety`)
          .catch(() => showToast('没能打开浏览器，请再试一次'))
      }
    />
  );
}
