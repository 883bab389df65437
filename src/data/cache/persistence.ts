import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '../../services/DeviceServices';
import { schemaHash } from '../api/generated/schemaHash';
import { PERSISTED_QUERY_OPTIONS } from './queryOptions';

export function createPersistOptions(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'queryCache' }),
    // Discards responses that an app with other API types stored.
    buster: schemaHash,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default omits a query whose last refetch failed, which is when its data is needed.
      shouldDehydrateQuery: query =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
      // The default stores each queued mutation with its variables, such as a message's text.
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY_OPTIONS } },
  };
}
