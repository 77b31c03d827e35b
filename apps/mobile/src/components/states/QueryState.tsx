import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { SkeletonGroup } from '@/design-system';
import { isNotFound } from '@/services/api-error';

import { OfflineBanner } from './OfflineBanner';
import { TextCardSkeletons } from './Skeletons';
import { ErrorView } from './StateView';

export type QuerySnapshot<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'dataUpdatedAt'> & {
  refetch: () => Promise<{ error: unknown }>;
};

/** Cached data stays readable after a failed refresh, unless the server said that it is gone. */
export function getVisibleData<Data>(query: QuerySnapshot<Data>): Data | undefined {
  return isNotFound(query.error) ? undefined : query.data;
}

interface QueryFallbackProps<Data> {
  query: QuerySnapshot<Data>;
  skeleton?: ReactNode;
}

/** What a query without visible data shows: its error, or its skeleton. */
export function QueryFallback<Data>({
  query,
  skeleton = <TextCardSkeletons />,
}: QueryFallbackProps<Data>): ReactElement {
  if (query.error) return <ErrorView error={query.error} onRetry={query.refetch} />;
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}

interface QueryStateProps<Data> extends QueryFallbackProps<Data> {
  children: (data: Data) => ReactNode;
}

/** Gives a query its skeleton, error, removed and offline states. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactElement {
  const data = getVisibleData(query);
  if (data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <>
      <OfflineBanner updatedAtMs={query.dataUpdatedAt} />
      {children(data)}
    </>
  );
}
