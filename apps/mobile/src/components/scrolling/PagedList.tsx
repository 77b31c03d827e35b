import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Text, TextButton, useBottomInset, usePalette } from '@/design-system';
import type { Page, PagedQuery } from '@/services/paged-query';

import { type RefreshHandler, useRefreshableScroll } from './use-refreshable-scroll';
import { OfflineBanner } from '../states/OfflineBanner';
import { getVisibleData, QueryFallback } from '../states/QueryState';
import { ThumbnailCardSkeletons } from '../states/Skeletons';

const FLOATING_BUTTON_CLEARANCE = 64;

interface PagedListProps<Item> {
  query: PagedQuery<Page<Item>>;
  /** Rows are recycled: a row's state must depend on its item. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** A `StateView`. */
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the list, inside the page gutter. */
  header?: ReactNode;
  /** The measure word in the end row: 已显示全部 4 套. */
  unit?: string;
  /** A heading is shown wherever this differs from the previous item's. */
  getSectionTitle?: (item: Item) => string | undefined;
  columnCount?: number;
  getColumnSpan?: (item: Item, index: number) => number;
  hasFloatingButton?: boolean;
  /** False when `header` shows its own. */
  hasOfflineBanner?: boolean;
  /** Replaces the default, which refetches `query`. */
  onRefresh?: RefreshHandler;
}

/** An endless list with every state. Give it a `key` made of its filters to return to the top when they change. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  skeleton = <ThumbnailCardSkeletons />,
  header,
  unit = '条',
  getSectionTitle,
  columnCount = 1,
  getColumnSpan,
  hasFloatingButton,
  hasOfflineBanner = true,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const paddingBottom = useBottomInset() + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0);
  const scrollProps = useRefreshableScroll(onRefresh, () => listRef.current?.scrollToTop({ animated: true }));
  const pages = getVisibleData(query)?.pages;
  const items = useMemo(() => mergePages(pages ?? []), [pages]);

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const previousItem = items[index - 1];
    const title = getSectionTitle?.(item);
    const startsSection = title !== undefined && (!previousItem || getSectionTitle?.(previousItem) !== title);
    return (
      <View className="px-1.5 pb-3">
        {startsSection && (
          <Text
            role="heading"
            variant="caption"
            font="medium"
            color="foreground-muted"
            className="px-1 pb-2 pt-1"
          >
            {title}
          </Text>
        )}
        {renderItem(item, index)}
      </View>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) void query.fetchNextPage();
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      numColumns={columnCount}
      overrideItemLayout={(layout, item, index) => {
        layout.span = getColumnSpan?.(item, index);
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 10, paddingBottom }}
      ListHeaderComponent={
        <View className="px-1.5 pt-1">
          {header}
          {pages && hasOfflineBanner && <OfflineBanner updatedAtMs={query.dataUpdatedAt} className="mb-3" />}
        </View>
      }
      ListFooterComponent={
        <View className="px-1.5">
          {!pages && <QueryFallback query={query} skeleton={skeleton} />}
          {pages && items.length === 0 && empty}
          {items.length > 0 && <ListEndRow query={query} endLabel={`已显示全部 ${items.length} ${unit}`} />}
        </View>
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      {...scrollProps}
    />
  );
}

/** An item that was edited between two requests can be on both pages; it is listed once. */
function mergePages<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  return [...new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item])).values()];
}

function ListEndRow({ query, endLabel }: { query: PagedQuery<unknown>; endLabel: string }): ReactElement {
  const palette = usePalette();
  if (!query.isFetching && query.isError) {
    const retryRequest = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
    return (
      <TextButton
        icon="refresh"
        color="primary"
        label="没能加载更多，点击重试"
        onPress={() => retryRequest()}
      />
    );
  }
  if (!query.isFetching && query.hasNextPage) {
    return <TextButton color="primary" label="加载更多" onPress={() => query.fetchNextPage()} />;
  }
  return (
    <View className="min-h-11 flex-row items-center justify-center gap-2 pb-2">
      {query.isFetching && <ActivityIndicator aria-hidden size="small" color={palette.primary} />}
      <Text variant="caption" color="foreground-muted">
        {query.isFetching ? '正在加载更多…' : endLabel}
      </Text>
    </View>
  );
}
