import type { Schemas } from '@jianlin/api-schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { openMemberRoute } from '@/components';
import { ListCard, ListRow } from '@/design-system';

/** On a merchant's page: offers anyone the claim of an unclaimed shop, and its owner the editor. */
export function OwnershipCard({
  merchant: { id, ownership },
}: {
  merchant: Schemas['Merchant'];
}): ReactElement | null {
  if (ownership === 'other') return null;
  return (
    <ListCard>
      {ownership === 'viewer' ? (
        <ListRow
          icon="create-outline"
          title="修改店铺资料"
          subtitle="你是这家店的店主"
          onPress={() => router.navigate(`/shops/edit?merchantId=${id}`)}
        />
      ) : (
        <ListRow
          icon="storefront-outline"
          title="我是店主，认领这家店"
          subtitle="免费更新电话、照片和商品"
          onPress={() => openMemberRoute(`/shops/claim?merchantId=${id}`)}
        />
      )}
    </ListCard>
  );
}
