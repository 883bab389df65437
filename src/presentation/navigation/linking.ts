import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './routeParams';

export function createLinkingOptions(
  apiUrl: string,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['fanfold://', apiUrl],
    config: {
      initialRouteName: 'Home',
      screens: {
        Shop: 's/:slug',
        Product: 's/:slug/p/:productId',
        Payment: 'open/payments/:orderId',
        FanOrder: 'open/orders/:orderId',
        CreatorOrder: 'open/sales/:orderId',
        Thread: 'open/threads/:threadId',
        ProductsTabRedirect: 'open/products',
        Payouts: 'open/payouts',
        InboundShipment: 'open/inbound/:inboundShipmentId',
      },
    },
  };
}
