import {
  describeBuyerReturn,
  describeCreatorReturn,
  getStaffReturnBadge,
} from './orderReturns';

it('tells the buyer the refunded amount in their currency', () => {
  const description = describeBuyerReturn({
    status: 'refunded',
    currency: 'JPY',
    refundMinor: 3200,
    rejectionReason: null,
  });

  expect(description).toBe('We received your return and refunded ¥3,200.');
});

it.each([
  ['premium', false, 'back in your warehouse stock'],
  ['basic', true, 'will forward the items'],
  ['basic', false, 'forwarded the items'],
] as const)(
  'tells the creator where refunded %s items are when isAwaitingForwarding is %s',
  (tier, isAwaitingForwarding, expectedText) => {
    expect(
      describeCreatorReturn({ status: 'refunded', isAwaitingForwarding }, tier),
    ).toContain(expectedText);
  },
);

it('labels a refunded return that staff still have to forward', () => {
  expect(
    getStaffReturnBadge({ status: 'refunded', isAwaitingForwarding: true })
      .label,
  ).toBe('To forward');
});
