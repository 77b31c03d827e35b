import { DisconnectOutlined } from '@ant-design/icons';
import type { UseQueryResult } from '@tanstack/react-query';
import { Alert, Button, Card, Skeleton } from 'antd';
import type { ReactElement, ReactNode } from 'react';

import { getErrorMessage } from '@/services/api-error';

import { EmptyState } from './EmptyState';

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton, an error or the data. Data that failed to reload stays, under a warning. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactElement {
  const retryButton = (
    <Button loading={query.isFetching} onClick={() => query.refetch()}>
      重试
    </Button>
  );

  if (query.data !== undefined) {
    return (
      <>
        {query.isError && (
          <Alert type="warning" showIcon title={getErrorMessage(query.error)} action={retryButton} />
        )}
        {children(query.data)}
      </>
    );
  }
  return (
    <Card aria-busy={query.isPending}>
      {query.isError ? (
        <EmptyState
          title="加载失败"
          hint={getErrorMessage(query.error)}
          icon={<DisconnectOutlined />}
          tone="danger"
          action={retryButton}
        />
      ) : (
        <Skeleton active paragraph={{ rows: 8 }} />
      )}
    </Card>
  );
}
