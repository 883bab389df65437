import { QueryClient } from '@tanstack/react-query';

import { ApiError } from '../api/ApiError';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failureCount, error) =>
          failureCount === 0 &&
          error instanceof ApiError &&
          error.status >= 500,
      },
      // An edit fails at once while offline. Queuing it would apply it later without the user.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refetches each query whose key starts with one of `resources`. */
export function invalidateResources(
  queryClient: QueryClient,
  resources: readonly string[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      resources.some(resource => resource === queryKey[0]),
  });
}
