import type { UseQueryResult } from '@tanstack/react-query';
import Store from 'lucide-react-native/icons/store';

import { hasErrorStatus } from '../../../data/api/ApiError';
import { useOpenTab } from '../../hooks/useOpenTab';
import { QueryView, Screen, StatusView } from '../common';

interface StorefrontFallbackProps {
  query: Pick<UseQueryResult, 'error'> & { refetch(): Promise<unknown> };
  notFoundTitle: string;
  skeletonHeights: number[];
}

/** The screen of a shop or product that is loading, failed to load or does not exist. */
export function StorefrontFallback({
  query: { error, refetch },
  notFoundTitle,
  skeletonHeights,
}: StorefrontFallbackProps) {
  const openDiscover = useOpenTab('fan', 'Discover');
  return (
    <Screen title="">
      {hasErrorStatus(error, 404) ? (
        <StatusView
          icon={Store}
          tone="neutral"
          title={notFoundTitle}
          message="It may have been removed, or the link may have changed."
          action={{ label: 'Discover shops', onPress: openDiscover }}
        />
      ) : (
        <QueryView
          query={{ data: undefined, error, refetch }}
          skeletonHeights={skeletonHeights}
        >
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
