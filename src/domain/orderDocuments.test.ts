import { getShippingDocument } from './orderDocuments';

const ORDER = { id: 'order-1', number: 1046 };

it('requests one type of document for one order', () => {
  expect(getShippingDocument('creator', 'packing_slip', ORDER).path).toBe(
    '/me/shop/orders/order-1/documents?type=packing_slip',
  );
});

it('requests every document of all open orders', () => {
  expect(getShippingDocument('staff', 'all').path).toBe(
    '/staff/orders/documents',
  );
});

it('names the file after the order number and the type', () => {
  expect(getShippingDocument('creator', 'packing_slip', ORDER).fileName).toBe(
    'order-1046-packing-slip.pdf',
  );
});

it('says that a label carries no postage', () => {
  expect(getShippingDocument('creator', 'label', ORDER).notice).toMatch(
    /no postage/,
  );
});
