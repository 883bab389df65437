import {
  buildOpenThreadRequest,
  getMessageSubject,
  getQuickReplies,
} from './threads';

const ORDER_ORIGIN = { orderId: 'order-1', orderNumber: 1046 };

it.each([
  [{ shopSlug: 'run-with-me' }, { shopSlug: 'run-with-me' }],
  [{ productId: 'product-1', productTitle: 'Tee' }, { productId: 'product-1' }],
  [ORDER_ORIGIN, { orderId: 'order-1' }],
])('builds a request with one field from %j', (origin, expectedRequest) => {
  expect(buildOpenThreadRequest(origin)).toEqual(expectedRequest);
});

it.each([
  ['fan', 'When will my order ship?'],
  ['creator', 'Your order ships soon.'],
] as const)('suggests to a %s the reply "%s" about an order', (role, reply) => {
  const subject = getMessageSubject(ORDER_ORIGIN);

  expect(getQuickReplies(role, subject)).toContain(reply);
});
