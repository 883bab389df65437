import Store from 'lucide-react-native/icons/store';

import { hasErrorStatus } from '../../../data/api/ApiError';
import { useOpenTab } from '../../hooks/useOpenTab';
import {
  QueryFallback,
  type QueryFallbackProps,
  Screen,
  StatusView,
} from '../common';

interface StorefrontFallbackProps extends QueryFallbackProps {
  notFoundTitle: string;
}

/** The screen of a shop or product that is loading, failed to load or does not exist. */
export function StorefrontFallback({
  query,
  notFoundTitle,
  skeletonHeights,
}: StorefrontFallbackProps) {
  const openDiscover = useOpenTab('fan', 'Discover');
  return (
    <Screen title="">
      {hasErrorStatus(query.error, 404) ? (
        <StatusView
          icon={Store}
          tone="neutral"
          title={notFoundTitle}
          message="It may have been removed, or the link may have changed."
          action={{ label: 'Discover shops', onPress: openDiscover }}
        />
      ) : (
        <QueryFallback query={query} skeletonHeights={skeletonHeights} />
      )}
    </Screen>
  );
}
