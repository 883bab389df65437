import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { describeError, hasErrorStatus } from '../../../data/api/ApiError';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Skeleton } from './Skeleton';
import { StatusView } from './StatusView';

export interface QueryFallbackProps {
  query: { error: Error | null; refetch(): Promise<unknown> };
  /** The heights of the skeleton's blocks. The default resembles a list. */
  skeletonHeights?: number[];
}

export interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryFallbackProps['query'] & { data: Data | undefined };
  children(data: Data): ReactNode;
}

/** Renders a query's data, even if it is stale. Without data, renders why there is none. */
export function QueryView<Data>({
  query,
  skeletonHeights,
  children,
}: QueryViewProps<Data>) {
  return query.data === undefined ? (
    <QueryFallback query={query} skeletonHeights={skeletonHeights} />
  ) : (
    children(query.data)
  );
}

/** The offline, error or loading state of a query without data. */
export function QueryFallback({ query, skeletonHeights }: QueryFallbackProps) {
  const isOffline = useIsOffline();

  if (isOffline) {
    return (
      <StatusView
        icon={WifiOff}
        tone="neutral"
        title="No connection"
        message="This will load as soon as you're back online."
      />
    );
  }
  if (hasErrorStatus(query.error, 403) || hasErrorStatus(query.error, 404)) {
    return (
      <StatusView
        icon={SearchX}
        tone="neutral"
        title="This isn't available"
        message={describeError(query.error)}
      />
    );
  }
  if (query.error) {
    return (
      <StatusView
        icon={CloudAlert}
        tone="error"
        title="This didn't load"
        message={describeError(query.error)}
        action={{ label: 'Retry', onPress: () => query.refetch() }}
      />
    );
  }
  return <Skeleton blockHeights={skeletonHeights} />;
}
