import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { fetchBlocks, setThreadBlocked } from '../../data/api/blocks';
import { PAGINATED_QUERY_OPTIONS } from '../../data/cache/queryOptions';
import { useApi, useRuntime } from '../runtime/RuntimeContext';
import { threadKeys } from './threads';

export function useBlocks() {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    queryKey: threadKeys.blocks,
    queryFn: ({ pageParam }) => fetchBlocks(api, pageParam),
  });
}

export function useSetThreadBlocked(threadId: string) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (isBlocked: boolean) =>
      setThreadBlocked(api, threadId, isBlocked),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: threadKeys.all }),
  });
}
