import { useMutation } from '@tanstack/react-query';

import type { ApiClient } from '../../data/api/ApiClient';
import { invalidateResources } from '../../data/cache/queryClient';
import { useRuntime } from '../runtime/RuntimeContext';

/**
 * Returns a mutation that settles once the queries of `resources` are refetched.
 * It refetches after a failure too, since a 409 means that the screen's data is stale.
 */
export function useResourceMutation<Result, Body = void>(
  resources: readonly string[],
  sendRequest: (api: ApiClient, body: Body) => Promise<Result>,
) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (body: Body) => sendRequest(api, body),
    onSettled: () => invalidateResources(queryClient, resources),
  });
}
