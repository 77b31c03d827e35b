import { Button, Card, Flex, Table, type TableProps, Typography } from 'antd';
import type { ReactElement, ReactNode } from 'react';

import type { PagedQuery } from '@/services/query-hooks';

import { EmptyState } from './EmptyState';
import { QueryState } from './QueryState';

const MIN_TABLE_WIDTH = 960;

interface DataTableProps<Item> extends Pick<TableProps<NoInfer<Item>>, 'columns' | 'expandable'> {
  empty: { title: string; hint: string };
}

export function DataTable<Item extends { id: string }>({
  items,
  empty,
  ...tableProps
}: DataTableProps<Item> & { items: Item[] }): ReactElement {
  return (
    <Card styles={{ body: { padding: '4px 8px 12px' } }}>
      {items.length === 0 ? (
        <EmptyState {...empty} />
      ) : (
        <Table
          rowKey="id"
          dataSource={items}
          pagination={false}
          tableLayout="fixed"
          scroll={{ x: MIN_TABLE_WIDTH }}
          {...tableProps}
        />
      )}
    </Card>
  );
}

export function PagedTable<Item extends { id: string }>({
  query,
  ...tableProps
}: DataTableProps<Item> & { query: PagedQuery<Item> }): ReactElement {
  return (
    <>
      <QueryState query={query}>{(items) => <DataTable items={items} {...tableProps} />}</QueryState>
      <LoadMoreButton query={query} />
    </>
  );
}

export function LoadMoreButton<Item>({ query }: { query: PagedQuery<Item> }): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <Button
      style={{ alignSelf: 'center', flex: 'none' }}
      loading={query.isFetchingNextPage}
      onClick={() => query.fetchNextPage()}
    >
      {query.isFetchNextPageError ? '加载失败，点击重试' : '加载更多'}
    </Button>
  );
}

/** A row's name above a line of detail; both truncate. */
export function TitleCell({
  title,
  detail,
  picture,
}: {
  title: string;
  detail?: string;
  picture?: ReactNode;
}): ReactElement {
  return (
    <Flex align="center" gap={12}>
      {picture}
      <Flex vertical style={{ minWidth: 0 }}>
        <Typography.Text strong ellipsis title={title}>
          {title}
        </Typography.Text>
        {detail && (
          <Typography.Text type="secondary" ellipsis title={detail} style={{ fontSize: 13 }}>
            {detail}
          </Typography.Text>
        )}
      </Flex>
    </Flex>
  );
}
