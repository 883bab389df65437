/** Creates shops, products and orders on the real test server, through its API. */
import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { blobFileSystem } from '../../dev/fakes/blobFileSystem';
import type {
  Address,
  CreateOrderRequest,
  CreatorProduct,
  CreatorShop,
  PaymentState,
  SaveProductRequest,
  SaveShopRequest,
} from '../../src/data/api/generated/types';
import { signInAccount, type TestAccount } from './accounts';
import { SAMPLE_IMAGE } from './sampleImage';
import { getServerUrls } from './testServer';

export type TestCreator = TestAccount & { shop: CreatorShop };
export type TestOrder = PaymentState['orders'][number];

export const BERLIN_ADDRESS: Address = {
  name: 'Erika Mustermann',
  line1: 'Beispielstraße 12',
  line2: '',
  city: 'Berlin',
  region: '',
  postalCode: '10115',
  country: 'DE',
};
export const RETURN_ADDRESS: Address = {
  ...BERLIN_ADDRESS,
  name: 'Maya Lindner',
  line1: 'Privatweg 3',
};
/** The fake bank never books or returns a debit of this account. */
export const NO_RESPONSE_IBAN = 'DE35370400440532013002';
export const TRACKING = {
  carrier: 'dhl',
  trackingNumber: '00340434161094042557',
} as const;

/** Returns a new creator who has a shop. */
export async function createCreator(
  shopOverrides: Partial<SaveShopRequest> = {},
): Promise<TestCreator> {
  const creator = await signInAccount('creator');
  const shop = await creator.api.request('put', '/shops/{slug}', {
    path: { slug: `shop-${randomUUID().slice(0, 8)}` },
    body: {
      displayName: 'Harbor Lights',
      bio: '',
      avatarImageId: null,
      bannerImageId: null,
      accentColor: '#C2410C',
      layout: 'grid',
      defaultCurrency: 'EUR',
      socialLinks: [],
      returnAddress: RETURN_ADDRESS,
      timeZone: 'Europe/Berlin',
      ...shopOverrides,
    },
  });
  return { ...creator, shop };
}

/** Publishes a Basic product for EUR 20.00 that has one variant. */
export async function createProduct(
  { api }: TestAccount,
  {
    stock = 10,
    ...overrides
  }: Partial<SaveProductRequest> & { stock?: number } = {},
): Promise<CreatorProduct> {
  const image = await api.request('post', '/media', {
    body: await blobFileSystem.createFormData('file', SAMPLE_IMAGE),
  });
  return api.request('post', '/products', {
    body: {
      status: 'published',
      title: 'Harbor Tee',
      description: '',
      imageIds: [image.id],
      priceMinor: 2000,
      currency: 'EUR',
      tier: 'basic',
      variants: [{ label: '', stock }],
      weightGrams: 200,
      tariffCode: '610910',
      originCountry: 'PT',
      ...overrides,
    },
  });
}

/** Publishes a Premium product and has the warehouse receive `quantity` units of it. */
export async function createStockedPremiumProduct(
  creator: TestAccount,
  quantity = 10,
): Promise<CreatorProduct> {
  const product = await createProduct(creator, { tier: 'premium', stock: 0 });
  const variantId = product.variants[0]!.id;
  const shipment = await creator.api.request('post', '/inbound', {
    body: { lines: [{ variantId, quantity }] },
  });
  const staff = await signInAccount('staff');
  const path = { shipment_id: shipment.id };
  await staff.api.request('post', '/staff/inbound/{shipment_id}/send-kit', {
    path,
    body: TRACKING,
  });
  await staff.api.request('post', '/staff/inbound/{shipment_id}/receive', {
    path,
    body: { lines: [{ variantId, receivedQuantity: quantity }] },
  });
  return product;
}

/** Starts a PayPal checkout of one unit of the product's first variant. */
export async function createPendingPayment(
  { api }: TestAccount,
  product: CreatorProduct,
  overrides: Partial<CreateOrderRequest> = {},
): Promise<PaymentState> {
  const request = {
    lines: [{ variantId: product.variants[0]!.id, quantity: 1 }],
    currency: 'EUR' as const,
    shippingAddress: BERLIN_ADDRESS,
    paymentMethod: 'paypal' as const,
    ...overrides,
  };
  const { lines, currency, discountCode, shippingAddress } = request;
  const quote = await api.request('post', '/quotes', {
    body: {
      lines,
      currency,
      discountCode,
      country: shippingAddress.country,
      postalCode: shippingAddress.postalCode,
    },
  });
  return api.request('post', '/orders', {
    header: { 'Idempotency-Key': randomUUID() },
    body: { ...request, expectedTotalMinor: quote.totals!.totalMinor },
  });
}

/** Acts as the buyer on the fake PayPal server's approval page. */
export async function approvePayment(
  payment: PaymentState,
  outcome: 'approved' | 'declined' | 'slow' | 'pending' = 'approved',
): Promise<void> {
  await axios.post(
    `${getServerUrls().paypalUrl}/controls/orders/${payment.paypalOrderId}/approve?outcome=${outcome}`,
  );
}

export async function createPaidOrder(
  fan: TestAccount,
  product: CreatorProduct,
  overrides: Partial<CreateOrderRequest> = {},
): Promise<TestOrder> {
  const payment = await createPendingPayment(fan, product, overrides);
  await approvePayment(payment);
  const { orders } = await fan.api.request(
    'post',
    '/orders/{order_id}/confirm',
    { path: { order_id: payment.orderId } },
  );
  return orders[0]!;
}
