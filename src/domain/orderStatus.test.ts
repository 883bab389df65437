import { getCreatorOrderBadge } from './orderStatus';

it.each([
  ['paid', 'basic', 'To ship'],
  ['paid', 'premium', 'Premium'],
  ['shipped', 'premium', 'Shipped'],
] as const)(
  "labels a creator's %s %s order as %s",
  (status, tier, expectedLabel) => {
    expect(getCreatorOrderBadge({ status, tier }).label).toBe(expectedLabel);
  },
);
