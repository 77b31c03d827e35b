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

function CoverSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-44 rounded-card" />
      <TextCardSkeletons />
    </>
  );
}
