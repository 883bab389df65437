/** Responses of the order routes, for component tests. */
import type {
  CreatorOrder,
  FanOrder,
  FanReturnOverview,
  FormattedAddress,
  OrderItemPreview,
  Tracking,
} from '../../src/data/api/generated/types';
import type { Handlers } from './FakeApiServer';

export const ORDER_ITEM: OrderItemPreview = {
  id: 'item-1',
  title: 'Sunrise Tee',
  variantLabel: 'L',
  imageUrl: 'https://fanfold.example/media/tee.webp',
  quantity: 2,
};

export const ORDER_TRACKING: Tracking = {
  carrier: 'dhl',
  carrierName: 'DHL',
  trackingNumber: 'JJD000390007',
  url: 'https://carrier.example/JJD000390007',
};

function buildAddress(name: string): FormattedAddress {
  return {
    lines: [name, 'Hafenweg 1', '10115 Berlin'],
    fields: {
      name,
      line1: 'Hafenweg 1',
      line2: '',
      city: 'Berlin',
      region: '',
      postalCode: '10115',
      country: 'DE',
    },
  };
}

const PAID_ORDER = {
  id: 'order-1',
  number: 1046,
  status: 'paid' as const,
  items: [],
  timeline: [],
  shippingAddress: buildAddress('Erika Mustermann'),
  tracking: null,
  cancellationSource: null,
  isPaymentReversed: false,
  canCancel: true,
};

export const CREATOR_ORDER: CreatorOrder = {
  ...PAID_ORDER,
  tier: 'basic',
  countryName: 'Germany',
  crossesCustomsBorder: false,
  senderAddress: buildAddress('Fanfold GmbH'),
  earnings: {
    currency: 'EUR',
    revenueMinor: 2000,
    shippingAndDutiesMinor: 500,
    feeMinor: 0,
    refundedMinor: 0,
    netMinor: 2500,
    clearingStatus: 'awaiting_delivery',
    clearsAt: null,
  },
  canShip: true,
  canCorrectTracking: false,
  canPrintDocuments: true,
};

export const FAN_ORDER: FanOrder = {
  ...PAID_ORDER,
  shopName: 'Run With Me',
  shopSlug: 'run-with-me',
  totals: {
    currency: 'EUR',
    subtotalMinor: 2000,
    discountMinor: 0,
    shippingMinor: 500,
    vatMinor: 475,
    dutiesMinor: 0,
    totalMinor: 2975,
    vatRate: 19,
    fxRate: 1,
  },
  refunds: [],
  paymentMethod: 'card',
  paymentFailureReason: null,
  canConfirmDelivery: false,
};

const RETURN_OVERVIEW: FanReturnOverview = {
  returns: [],
  canWithdraw: true,
  isCancellation: false,
  returnableItems: [ORDER_ITEM],
  returnDeadline: null,
  warehouseAddress: buildAddress('Fanfold Returns'),
};

/** Serves FAN_ORDER, of which the two units of ORDER_ITEM are returnable. */
export function buildFanOrderHandlers(
  overrides: Partial<FanOrder> = {},
): Handlers {
  return {
    'GET /orders/order-1': () => ({ body: { ...FAN_ORDER, ...overrides } }),
    'GET /orders/order-1/invoices': () => ({ body: { items: [] } }),
    'GET /orders/order-1/returns': () => ({ body: RETURN_OVERVIEW }),
  };
}
