import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { LoadFailure } from './Failure';
import { Skeleton } from './Skeleton';

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query's data once it is there; until then a skeleton, or the failure with Retry. */
export function Loaded<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: LoadedProps<Data>): ReactElement {
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (query.error && !query.isFetching)
    return <LoadFailure error={query.error} onRetry={() => void query.refetch()} />;
  return <>{skeleton}</>;
}
