import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AuthorGate, DetailQueryState, SignInGate } from '@/components';

import { useUserListingQuery } from '../queries';
import { buildBlankValues, toListingValues } from './listing-form';
import { ListingEditor } from './ListingEditor';

/** Edits the listing `id`, or starts one for the `source` and `deal` of the list that opened it. */
export function ListingEditorScreen(): ReactElement {
  const { id, source, deal } = useLocalSearchParams<{ id?: string; source?: string; deal?: string }>();
  return (
    <SignInGate screenTitle="发布房源" message="登录后可以发布房源和求租求购信息">
      {id ? (
        <ExistingListingEditor id={id} />
      ) : (
        <ListingEditor
          defaultValues={buildBlankValues(source === 'wanted', deal === 'sale' ? 'sale' : 'rent')}
        />
      )}
    </SignInGate>
  );
}

function ExistingListingEditor({ id }: { id: string }): ReactElement {
  const { data, error, dataUpdatedAt, refetch } = useUserListingQuery(id);
  // A response cached before sign-in is masked, and must not become the form's values.
  const query = { data: data?.contact.isMasked ? undefined : data, error, dataUpdatedAt, refetch };
  return (
    <DetailQueryState query={query}>
      {(listing) => (
        <AuthorGate author={listing.author}>
          <ListingEditor post={listing.state} defaultValues={toListingValues(listing)} />
        </AuthorGate>
      )}
    </DetailQueryState>
  );
}
