/** Renders the checkout screens against scripted responses. */
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';

import type { PaymentState, Quote } from '../../src/data/api/generated/types';
import { PendingPurchaseObservers } from '../../src/presentation/components/checkout/PendingPurchaseObservers';
import type { RootStackParamList } from '../../src/presentation/navigation/routeParams';
import { addCartLine } from '../../src/presentation/redux/cartSlice';
import { loadStore } from '../../src/presentation/redux/store';
import { CheckoutScreen } from '../../src/presentation/screens/checkout/CheckoutScreen';
import { OrderConfirmationScreen } from '../../src/presentation/screens/checkout/OrderConfirmationScreen';
import { PaymentScreen } from '../../src/presentation/screens/checkout/PaymentScreen';
import type { Handlers } from './FakeApiServer';
import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from './fakeDeviceServices';
import { renderComponent } from './renderComponent';
import { buildLine, buildQuote, SHOP } from './storefrontFixtures';
import { BERLIN_ADDRESS } from './testData';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function buildCheckoutQuote({
  totalMinor = 2500,
  ...overrides
}: Partial<Quote> & { totalMinor?: number } = {}): Quote {
  return buildQuote({
    totals: {
      itemsMinor: 2000,
      discountMinor: 0,
      subtotalMinor: 2000,
      shippingMinor: totalMinor - 2000,
      vatMinor: 0,
      dutiesMinor: 0,
      totalMinor,
      vatRate: 0,
    },
    paymentMethods: [
      { method: 'card', unavailableReason: null, mandateText: null },
    ],
    ...overrides,
  });
}

export function buildPayment(
  overrides: Partial<PaymentState> = {},
): PaymentState {
  const { status = 'pending' } = overrides;
  return {
    orderId: 'order-1',
    method: 'card',
    status,
    failureReason: null,
    currency: 'EUR',
    totalMinor: 2500,
    paypalOrderId: '5O1',
    approvalUrl: status === 'pending' ? 'https://fanfold.example/card' : null,
    returnUrl: 'https://fanfold.example/return',
    cancelUrl: 'https://fanfold.example/cancel',
    serverTime: '2020-01-01T12:00:00Z',
    expiresAt: '2020-01-01T12:30:00Z',
    sepaDebit: null,
    shop: SHOP,
    orders: [],
    ...overrides,
  };
}

export async function renderCheckout(handlers: Handlers = {}) {
  const device = createFakeDeviceServices();
  const store = await loadStore(device.keyValueStorage);
  store.dispatch(addCartLine({ shop: SHOP, line: buildLine({ quantity: 2 }) }));
  return renderComponent(
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen name="Payment" component={PaymentScreen} />
        <Stack.Screen
          name="OrderConfirmation"
          component={OrderConfirmationScreen}
        />
      </Stack.Navigator>
      <PendingPurchaseObservers />
    </>,
    {
      device,
      role: 'fan',
      handlers: {
        'GET /checkout/address': () => ({ body: { address: BERLIN_ADDRESS } }),
        'POST /quotes': () => ({ body: buildCheckoutQuote() }),
        'POST /orders': () => ({ body: buildPayment() }),
        ...handlers,
      },
    },
  );
}

/** Acts as the page in the WebView. Returns whether the app lets `url` load. */
export async function navigateWebView(
  device: FakeDeviceServices,
  url: string,
): Promise<boolean> {
  await screen.findByLabelText('Web page');
  return act(async () => device.WebView.mock.lastCall![0].shouldLoadUrl(url));
}
