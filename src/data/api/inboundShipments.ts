import type { PageCursor } from '../cache/queryOptions';
import type { ApiClient } from './ApiClient';
import type {
  CreatorInboundShipment,
  CreatorInboundShipmentPage,
  KitRequest,
  ReceiveInboundRequest,
  StaffInboundPage,
  StaffInboundQuery,
  StaffInboundShipment,
  TrackingRequest,
} from './generated/types';

export function requestKit(
  api: ApiClient,
  body: KitRequest,
): Promise<CreatorInboundShipment> {
  return api.request('post', '/inbound', { body });
}

export function fetchInboundShipments(
  api: ApiClient,
  cursor: PageCursor,
): Promise<CreatorInboundShipmentPage> {
  return api.request('get', '/inbound', { query: { cursor } });
}

export function fetchInboundShipment(
  api: ApiClient,
  shipmentId: string,
): Promise<CreatorInboundShipment> {
  return api.request('get', '/inbound/{shipment_id}', {
    path: { shipment_id: shipmentId },
  });
}

export function cancelKitRequest(
  api: ApiClient,
  shipmentId: string,
): Promise<void> {
  return api.request('delete', '/inbound/{shipment_id}', {
    path: { shipment_id: shipmentId },
  });
}

export function setInboundTracking(
  api: ApiClient,
  shipmentId: string,
  body: TrackingRequest,
): Promise<CreatorInboundShipment> {
  return api.request('put', '/inbound/{shipment_id}/tracking', {
    path: { shipment_id: shipmentId },
    body,
  });
}

export function fetchStaffInboundShipments(
  api: ApiClient,
  query: StaffInboundQuery,
): Promise<StaffInboundPage> {
  return api.request('get', '/staff/inbound', { query });
}

export function fetchStaffInboundShipment(
  api: ApiClient,
  shipmentId: string,
): Promise<StaffInboundShipment> {
  return api.request('get', '/staff/inbound/{shipment_id}', {
    path: { shipment_id: shipmentId },
  });
}

export function sendKit(
  api: ApiClient,
  shipmentId: string,
  body: TrackingRequest,
): Promise<StaffInboundShipment> {
  return api.request('post', '/staff/inbound/{shipment_id}/send-kit', {
    path: { shipment_id: shipmentId },
    body,
  });
}

export function correctKitTracking(
  api: ApiClient,
  shipmentId: string,
  body: TrackingRequest,
): Promise<StaffInboundShipment> {
  return api.request('put', '/staff/inbound/{shipment_id}/kit-tracking', {
    path: { shipment_id: shipmentId },
    body,
  });
}

export function receiveInboundShipment(
  api: ApiClient,
  shipmentId: string,
  body: ReceiveInboundRequest,
): Promise<StaffInboundShipment> {
  return api.request('post', '/staff/inbound/{shipment_id}/receive', {
    path: { shipment_id: shipmentId },
    body,
  });
}
