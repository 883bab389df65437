import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import {
  createAbuseReport,
  dismissAbuseReport,
  fetchAbuseReport,
  fetchAbuseReports,
  revertSuspension,
  revertTakedown,
  suspendShop,
  takeDownProduct,
} from '../../data/api/abuseReports';
import type {
  AbuseReportStatus,
  CreateAbuseReportRequest,
  ModerationRequest,
  StaffAbuseReport,
} from '../../data/api/generated/types';
import { invalidateResources } from '../../data/cache/queryClient';
import {
  PAGINATED_QUERY_OPTIONS,
  POLLED_QUERY_OPTIONS,
} from '../../data/cache/queryOptions';
import { useApi, useRuntime } from '../runtime/RuntimeContext';

export function useCreateAbuseReport() {
  const api = useApi();
  return useMutation({
    mutationFn: (request: CreateAbuseReportRequest) =>
      createAbuseReport(api, request),
  });
}

export function useAbuseReports(status: AbuseReportStatus) {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    ...POLLED_QUERY_OPTIONS,
    queryKey: ['abuseReports', 'list', status],
    queryFn: ({ pageParam }) =>
      fetchAbuseReports(api, { status, cursor: pageParam }),
  });
}

export function useOpenAbuseReportCount(): number {
  return useAbuseReports('open').data?.pages[0]?.openCount ?? 0;
}

export function useAbuseReport(reportId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['abuseReports', 'detail', reportId],
    queryFn: () => fetchAbuseReport(api, reportId),
  });
}

interface ModerationDecisions {
  dismissReport(): Promise<void>;
  takeDownProduct(request: ModerationRequest): Promise<void>;
  revertTakedown(): Promise<void>;
  suspendShop(request: ModerationRequest): Promise<void>;
  revertSuspension(): Promise<void>;
}

export function useModerationDecisions({
  id,
  targetId,
  shopId,
}: StaffAbuseReport): ModerationDecisions {
  const { api, queryClient } = useRuntime();
  // Also runs after a failure, which may mean that another staff member decided first.
  const refetchReports = () =>
    invalidateResources(queryClient, ['abuseReports']);
  return {
    dismissReport: () => dismissAbuseReport(api, id).finally(refetchReports),
    takeDownProduct: (request: ModerationRequest) =>
      takeDownProduct(api, targetId, request).finally(refetchReports),
    revertTakedown: () => revertTakedown(api, targetId).finally(refetchReports),
    suspendShop: (request: ModerationRequest) =>
      suspendShop(api, shopId, request).finally(refetchReports),
    revertSuspension: () =>
      revertSuspension(api, shopId).finally(refetchReports),
  };
}
