import type { ReactElement, ReactNode } from 'react';

import { Screen, Skeleton } from '@/design-system';

import { getVisibleData, QueryFallback, type QuerySnapshot } from './QueryState';
import { TextCardSkeletons } from './Skeletons';
import { ScrollContent } from '../scrolling/ScrollContent';

interface DetailQueryStateProps<Data> {
  query: QuerySnapshot<Data>;
  skeleton?: ReactNode;
  /** Renders the whole screen, usually a `DetailScreen`. */
  children: (data: Data) => ReactElement;
}

/** Shows a full-screen skeleton, error or "内容已下架" until `query` has data. */
export function DetailQueryState<Data>({
  query,
  skeleton = <CoverSkeleton />,
  children,
}: DetailQueryStateProps<Data>): ReactElement {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen title="">
      <ScrollContent>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollContent>
    </Screen>
  );
}

interface SummaryQueryStateProps<Summary> extends Omit<DetailQueryStateProps<Summary>, 'query'> {
  query: QuerySnapshot<unknown>;
  /** Taken from the data of `query` once it has loaded, and from a cached list row until then. */
  summary: Summary | undefined;
}

/** A `DetailQueryState` that renders the screen from `summary`, which stays visible after any failure but a 404. */
export function SummaryQueryState<Summary>({
  query: { error, dataUpdatedAt, refetch },
  summary,
  ...props
}: SummaryQueryStateProps<Summary>): ReactElement {
  return <DetailQueryState query={{ data: summary, error, dataUpdatedAt, refetch }} {...props} />;
}

function CoverSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-44 rounded-card" />
      <TextCardSkeletons />
    </>
  );
}
