import { getStateFromPath } from '@react-navigation/native';

import { createLinkingOptions } from './linking';

const { config } = createLinkingOptions('https://fanfold.example');

it.each([
  ['/s/run', 'Shop', { slug: 'run' }],
  ['/s/run/?ref=tiktok', 'Shop', { slug: 'run', ref: 'tiktok' }],
  ['/s/run/p/1?ref=x', 'Product', { slug: 'run', productId: '1', ref: 'x' }],
  ['/open/orders/1', 'FanOrder', { orderId: '1' }],
  ['/open/sales/1', 'CreatorOrder', { orderId: '1' }],
  ['/open/threads/1', 'Thread', { threadId: '1' }],
  ['/open/inbound/1', 'InboundShipment', { inboundShipmentId: '1' }],
  ['/open/payouts', 'Payouts', undefined],
  ['/open/products', 'ProductsTabRedirect', undefined],
])('%s opens %s above Home', (path, expectedName, expectedParams) => {
  const routes = getStateFromPath(path, config)?.routes;

  expect(routes?.map(({ name, params }) => ({ name, params }))).toEqual([
    { name: 'Home' },
    { name: expectedName, params: expectedParams },
  ]);
});

it.each(['/open/unknown', '/DocumentViewer?path=/me/export'])(
  'ignores %s',
  path => {
    expect(getStateFromPath(path, config)).toBeUndefined();
  },
);
