import { useMutation, useQuery } from '@tanstack/react-query';

import type { StatsDayCount } from '../../data/api/generated/types';
import {
  fetchDashboard,
  fetchFollowerCounts,
  fetchShopStats,
  recordLinkShare,
} from '../../data/api/stats';
import {
  PERSISTED_QUERY_OPTIONS,
  POLLED_QUERY_OPTIONS,
} from '../../data/cache/queryOptions';
import { useApi, useRuntime } from '../runtime/RuntimeContext';

const dashboardKey = ['stats', 'dashboard'];

export function useDashboard() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    ...POLLED_QUERY_OPTIONS,
    queryKey: dashboardKey,
    queryFn: () => fetchDashboard(api),
  });
}

export function useShopStats(dayCount: StatsDayCount) {
  const api = useApi();
  return useQuery({
    ...POLLED_QUERY_OPTIONS,
    queryKey: ['stats', 'period', dayCount],
    queryFn: () => fetchShopStats(api, dayCount),
  });
}

export function useFollowerCounts() {
  const api = useApi();
  return useQuery({
    ...POLLED_QUERY_OPTIONS,
    queryKey: ['stats', 'followers'],
    queryFn: () => fetchFollowerCounts(api),
  });
}

export function useRecordLinkShare() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => recordLinkShare(api),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: dashboardKey }),
  });
}
