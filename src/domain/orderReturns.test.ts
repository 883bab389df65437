import {
  describeCreatorReturn,
  describeFanReturn,
  getStaffReturnBadge,
} from './orderReturns';

const TRACKING = {
  carrier: 'dhl',
  carrierName: 'DHL',
  trackingNumber: '910003264713',
  url: null,
} as const;

it('tells the buyer the refunded amount in their currency', () => {
  const description = describeFanReturn({
    status: 'refunded',
    currency: 'JPY',
    refundMinor: 3200,
    rejectionReason: null,
  });

  expect(description).toBe('We received your return and refunded ¥3,200.');
});

it.each([
  ['back in your warehouse stock', false, null],
  ['will forward the items', true, null],
  ['forwarded the items', false, TRACKING],
])(
  'tells the creator "%s" when isAwaitingForwarding is %s',
  (expectedText, isAwaitingForwarding, forwardingTracking) => {
    expect(
      describeCreatorReturn({
        status: 'refunded',
        isAwaitingForwarding,
        forwardingTracking,
      }),
    ).toContain(expectedText);
  },
);

it('labels a refunded return that staff still have to forward', () => {
  expect(
    getStaffReturnBadge({ status: 'refunded', isAwaitingForwarding: true })
      .label,
  ).toBe('To forward');
});
