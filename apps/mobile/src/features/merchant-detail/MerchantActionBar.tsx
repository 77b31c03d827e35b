import type { ReactElement } from 'react';

import { useStartNavigation, useSystemActions } from '@/components';
import { ActionBar, Button, showActionSheet } from '@/design-system';
import { FavoriteButton } from '@/features/favorites';
import { WriteReviewButton } from '@/features/reviews';
import { formatPhone } from '@/utils/phone';

import type { PartialMerchant } from './partial-merchant';

export function MerchantActionBar({ merchant }: { merchant: PartialMerchant }): ReactElement {
  const { callPhone, copyText } = useSystemActions();
  const startNavigation = useStartNavigation();
  const { name, location, address, phones = [] } = merchant;

  function callMerchant(): void {
    const actions = phones.map((phone) => ({
      title: formatPhone(phone),
      icon: 'call-outline' as const,
      onPress: () => callPhone(phone),
    }));
    if (actions.length > 1) {
      showActionSheet('拨打电话', actions);
    } else {
      void actions[0]?.onPress();
    }
  }

  return (
    <ActionBar>
      <FavoriteButton target={{ merchant }} />
      <WriteReviewButton targetType="merchant" targetId={merchant.id} />
      {phones.length > 0 && (
        <Button variant="secondary" icon="call" label="电话" onPress={callMerchant} className="flex-1 px-2" />
      )}
      {location ? (
        <Button
          icon="navigate"
          label="导航"
          onPress={() => startNavigation({ name, location })}
          className="flex-1 px-2"
        />
      ) : (
        <Button
          label={address ? '复制地址' : '复制店名'}
          onPress={() => copyText(address ? `${name} ${address}` : name)}
          className="flex-1 px-2"
        />
      )}
    </ActionBar>
  );
}
