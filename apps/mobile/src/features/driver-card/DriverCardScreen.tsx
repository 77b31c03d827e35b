import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DetailQueryState, type DriverCardParams, ScrollContent, useSystemActions } from '@/components';
import { ActionBar, Button, Icon, IconButton, Notice, Screen, Text } from '@/design-system';
import { useAgencyListingQuery } from '@/features/housing';
import { useMerchantQuery } from '@/features/merchants';
import { useAttractionQuery } from '@/features/travel';
import { useCatalog } from '@/services/catalog';

import { AddressCard } from './AddressCard';
import { buildDriverAddress, type DriverDestination, formatDriverMessage } from './driver-address';

/** Reads the same persisted query as the destination's detail screen, which is why it opens offline. */
export function DriverCardScreen(): ReactElement {
  const { type, id } = useLocalSearchParams<DriverCardParams>();
  if (type === 'attraction') return <AttractionDriverCard id={id} />;
  if (type === 'agency_listing') return <ListingDriverCard id={id} />;
  return <MerchantDriverCard id={id} />;
}

function MerchantDriverCard({ id }: { id: string }): ReactElement {
  return (
    <DetailQueryState query={useMerchantQuery(id)}>
      {(merchant) => (
        <DriverCard destination={{ ...merchant, phone: merchant.phones[0] }} callLabel="请商家指路" />
      )}
    </DetailQueryState>
  );
}

function AttractionDriverCard({ id }: { id: string }): ReactElement {
  return (
    <DetailQueryState query={useAttractionQuery(id)}>
      {({ name, city, location, details }) => (
        <DriverCard destination={{ ...details, name, location, cityId: city }} />
      )}
    </DetailQueryState>
  );
}

function ListingDriverCard({ id }: { id: string }): ReactElement {
  return (
    <DetailQueryState query={useAgencyListingQuery(id)}>
      {({ summary: { property, location }, buildingName = '', address, agentPhone }) => (
        <DriverCard
          destination={{ name: buildingName, address, location, areaId: property.areaId, phone: agentPhone }}
          callLabel="请经纪人指路"
        />
      )}
    </DetailQueryState>
  );
}

function DriverCard({
  destination,
  callLabel,
}: {
  destination: DriverDestination;
  callLabel?: string;
}): ReactElement {
  const { callPhone, copyText, shareText } = useSystemActions();
  const address = buildDriverAddress(destination, useCatalog());
  const message = formatDriverMessage(address, destination);
  const { phone } = destination;
  return (
    <Screen
      title="给司机看"
      headerRight={<IconButton icon="share-outline" label="分享地址" onPress={() => shareText(message)} />}
      footer={
        <ActionBar>
          <Button
            variant="secondary"
            icon="copy-outline"
            label="复制地址"
            onPress={() => copyText(message, '地址已复制，可以发给司机')}
            className="flex-1 px-2"
          />
          {phone && callLabel ? (
            <Button icon="call" label={callLabel} onPress={() => callPhone(phone)} className="flex-1 px-2" />
          ) : null}
        </ActionBar>
      }
    >
      <ScrollContent>
        <AddressCard address={address} destination={destination} />
        {address.names.length === 0 && address.street === '' && (
          <Notice tone="warning">这里还没有柬文或英文的名称和地址，出发前请先和司机确认位置。</Notice>
        )}
        <View className="flex-row items-center justify-center gap-1.5">
          <Icon name="checkmark-circle" size={15} color="primary" />
          <Text variant="caption" color="foreground-muted" className="shrink">
            最近看过的地点，没有网络也能打开
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  );
}
