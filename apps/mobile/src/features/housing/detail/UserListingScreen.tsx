import type { Schemas } from '@jianlin/api-schema';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PosterContactBar, PosterContactCard, usePostMenu } from '@/components';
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

  function getOwnState({ author, state }: Schemas['UserListing']): Schemas['PostState'] | undefined {
    return author.id === account?.id ? state : undefined;
  }

  function showMenu(listing: Schemas['UserListing']): void {
    const { summary, author } = listing;
    showPostMenu({ id, title: summary.title, author, ownState: getOwnState(listing), onHidden: closeScreen });
  }

  return (
    <ListingDetail
      id={id}
      query={query}
      renderFooter={(listing) =>
        getOwnState(listing) ? editBar : <PosterContactBar contact={listing.contact} />
      }
      onOpenMenu={showMenu}
    >
      {({ contact, author }) => (
        <>
          <PosterContactCard contact={contact} />
          <Text
            variant="caption"
            color="foreground-muted"
            className="text-center"
          >{`由“${author.nickname}”发布，柬邻不参与交易`}</Text>
        </>
      )}
    </ListingDetail>
  );
}
