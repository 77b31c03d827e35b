import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DetailQueryState, PosterContactBar, PosterContactCard, usePostMenu } from '@/components';
import { ActionBar, Button, closeScreen, Text } from '@/design-system';
import { useAccount } from '@/services/account';

import { useUserListingQuery } from '../queries';
import { ListingDetail } from './ListingDetail';

/** A personal listing or a wanted post. */
export function UserListingScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useUserListingQuery(id);
  const account = useAccount();
  const showPostMenu = usePostMenu();
  const editBar = (
    <ActionBar>
      <Button
        icon="create-outline"
        label="编辑这条信息"
        className="flex-1"
        onPress={() => router.navigate(`/housing/edit?id=${id}`)}
      />
    </ActionBar>
  );

  return (
    <DetailQueryState query={query}>
      {(listing) => {
        const { summary, images, contact, author, state } = listing;
        const ownState = author.id === account?.id ? state : undefined;
        return (
          <ListingDetail
            query={query}
            listing={listing}
            images={images}
            footer={ownState ? editBar : <PosterContactBar contact={contact} />}
            onOpenMenu={() =>
              showPostMenu({ id, title: summary.title, author, ownState, onHidden: closeScreen })
            }
          >
            <PosterContactCard contact={contact} />
            <Text
              variant="caption"
              color="foreground-muted"
              className="text-center"
            >{`由“${author.nickname}”发布，柬邻不参与交易`}</Text>
          </ListingDetail>
        );
      }}
    </DetailQueryState>
  );
}
