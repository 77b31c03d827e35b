import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Sheet } from '@/design-system';
import type { Page, PagedQuery } from '@/services/paged-query';

import { QueryState } from '../states/QueryState';
import { ThumbnailCardSkeletons } from '../states/Skeletons';

interface PagedSheetProps<Item> {
  title: string;
  query: PagedQuery<Page<Item>>;
  renderItem: (item: Item) => ReactElement;
  onClose: () => void;
}

/** A short paged list of cards in a sheet. */
export function PagedSheet<Item extends { id: string }>({
  title,
  query,
  renderItem,
  onClose,
}: PagedSheetProps<Item>): ReactElement {
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <View className="-mx-3 gap-1">
        <QueryState query={query} skeleton={<ThumbnailCardSkeletons count={2} />}>
          {({ pages }) =>
            pages
              .flatMap((page) => page.items)
              .map((item) => <Fragment key={item.id}>{renderItem(item)}</Fragment>)
          }
        </QueryState>
        {query.hasNextPage && (
          <Button
            variant="text"
            label="加载更多"
            isLoading={query.isFetching}
            onPress={() => query.fetchNextPage()}
          />
        )}
      </View>
    </Sheet>
  );
}
