import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type {
  InboundShipmentStatus,
  KitRequest,
  ReceiveInboundRequest,
  TrackingRequest,
} from '../../data/api/generated/types';
import {
  cancelKitRequest,
  correctKitTracking,
  fetchInboundShipment,
  fetchInboundShipments,
  fetchStaffInboundShipment,
  fetchStaffInboundShipments,
  receiveInboundShipment,
  requestKit,
  sendKit,
  setInboundTracking,
} from '../../data/api/inboundShipments';
import {
  PAGINATED_QUERY_OPTIONS,
  POLLED_QUERY_OPTIONS,
} from '../../data/cache/queryOptions';
import { useApi } from '../runtime/RuntimeContext';
import { PRODUCT_RESOURCES } from './products';
import { useClientGeneratedId } from './useClientGeneratedId';
import { useResourceMutation } from './useResourceMutation';

export function useInboundShipments() {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    ...POLLED_QUERY_OPTIONS,
    queryKey: ['inboundShipments', 'creatorList'],
    queryFn: ({ pageParam }) => fetchInboundShipments(api, pageParam),
  });
}

export function useInboundShipment(shipmentId: string) {
  const api = useApi();
  return useQuery({
    ...POLLED_QUERY_OPTIONS,
    queryKey: ['inboundShipments', 'creatorDetails', shipmentId],
    queryFn: () => fetchInboundShipment(api, shipmentId),
  });
}

/** A non-empty `search` covers every status. */
export function useStaffInboundShipments(
  status: InboundShipmentStatus,
  search: string,
) {
  const api = useApi();
  const filter = search ? { search } : { status };
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    ...POLLED_QUERY_OPTIONS,
    queryKey: ['inboundShipments', 'staffList', filter],
    queryFn: ({ pageParam }) =>
      fetchStaffInboundShipments(api, { ...filter, cursor: pageParam }),
  });
}

export function useStaffInboundShipment(shipmentId: string) {
  const api = useApi();
  return useQuery({
    ...POLLED_QUERY_OPTIONS,
    queryKey: ['inboundShipments', 'staffDetails', shipmentId],
    queryFn: () => fetchStaffInboundShipment(api, shipmentId),
  });
}

export function useRequestKit() {
  const id = useClientGeneratedId();
  return useResourceMutation(PRODUCT_RESOURCES, (api, body: KitRequest) =>
    requestKit(api, { ...body, id }),
  );
}

export function useCancelKitRequest(shipmentId: string) {
  return useResourceMutation(PRODUCT_RESOURCES, api =>
    cancelKitRequest(api, shipmentId),
  );
}

export function useSetInboundTracking(shipmentId: string) {
  return useResourceMutation(PRODUCT_RESOURCES, (api, body: TrackingRequest) =>
    setInboundTracking(api, shipmentId, body),
  );
}

export function useSendKit(shipmentId: string) {
  return useResourceMutation(PRODUCT_RESOURCES, (api, body: TrackingRequest) =>
    sendKit(api, shipmentId, body),
  );
}

export function useCorrectKitTracking(shipmentId: string) {
  return useResourceMutation(PRODUCT_RESOURCES, (api, body: TrackingRequest) =>
    correctKitTracking(api, shipmentId, body),
  );
}

export function useReceiveInboundShipment(shipmentId: string) {
  return useResourceMutation(
    PRODUCT_RESOURCES,
    (api, body: ReceiveInboundRequest) =>
      receiveInboundShipment(api, shipmentId, body),
  );
}
