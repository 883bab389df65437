import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../../../data/api/ApiError';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Skeleton } from './Skeleton';
import { StatusView } from './StatusView';

interface QueryViewProps<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    refetch(): Promise<unknown>;
  };
  /** The heights of the skeleton's blocks. The default resembles a list. */
  skeletonHeights?: number[];
  children(data: Data): ReactNode;
}

/** Renders a query's data, even if it is stale. Without data, renders why there is none. */
export function QueryView<Data>({
  query,
  skeletonHeights,
  children,
}: QueryViewProps<Data>) {
  const isOffline = useIsOffline();

  if (query.data !== undefined) {
    return children(query.data);
  }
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
  if (query.error) {
    return (
      <StatusView
        icon={CloudAlert}
        tone="error"
        title="This didn't load"
        message={getErrorMessage(query.error)}
        action={{ label: 'Retry', onPress: () => query.refetch() }}
      />
    );
  }
  return <Skeleton blockHeights={skeletonHeights} />;
}
