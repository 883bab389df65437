import { classifyPaymentUrl, getPaymentStage, isOrderPlaced } from './payments';

const PAYMENT = {
  approvalUrl: 'https://fanfold.example/payments/1/card',
  returnUrl: 'https://fanfold.example/payments/1/return',
  cancelUrl: 'https://fanfold.example/payments/1/cancel',
};

it.each([
  ['https://fanfold.example/payments/1/return?token=5O1', 'return'],
  ['https://fanfold.example/payments/1/cancel?token=5O1', 'cancel'],
  ['https://fanfold.example/payments/1/card', 'trusted'],
  ['https://www.paypal.com/checkoutnow?token=5O1', 'trusted'],
  ['https://www.sandbox.paypal.com', 'trusted'],
  ['http://www.paypal.com/', 'untrusted'],
  ['http://fanfold.example/', 'untrusted'],
  ['https://notpaypal.com/', 'untrusted'],
  ['https://paypal.com.other.example/', 'untrusted'],
  ['https://paypal.com@other.example/', 'untrusted'],
  ['https://fanfold.example.other.example/', 'untrusted'],
  [
    'https://other.example/?next=https://fanfold.example/payments/1/return',
    'untrusted',
  ],
  ['intent://paypal.com/', 'untrusted'],
])('classifies %s as %s', (url, expectedKind) => {
  expect(classifyPaymentUrl(url, PAYMENT)).toBe(expectedKind);
});

it.each([
  ['card', 'pending', false],
  ['card', 'capturing', false],
  ['card', 'paid', true],
  ['sepa', 'pending', true],
  ['sepa', 'failed', false],
] as const)(
  'with a %s payment that is %s, isOrderPlaced is %s',
  (method, status, expectedResult) => {
    expect(isOrderPlaced(getPaymentStage({ method, status }))).toBe(
      expectedResult,
    );
  },
);
