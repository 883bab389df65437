import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchBlocks, setThreadBlocked } from '../../data/api/blocks';
import { PAGINATED_QUERY_OPTIONS } from '../../data/cache/queryOptions';
import { useApi } from '../runtime/RuntimeContext';
import { threadKeys } from './threads';
import { useResourceMutation } from './useResourceMutation';

export function useBlocks() {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    queryKey: threadKeys.blocks,
    queryFn: ({ pageParam }) => fetchBlocks(api, pageParam),
  });
}

export function useSetThreadBlocked(threadId: string) {
  return useResourceMutation(threadKeys.all, (api, isBlocked: boolean) =>
    setThreadBlocked(api, threadId, isBlocked),
  );
}
