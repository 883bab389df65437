import { screen } from '@testing-library/react-native';

import { ORDER_ITEM } from '../../../../tests/support/orderResponses';
import { renderComponent } from '../../../../tests/support/renderComponent';
import type {
  CreatorOrderPage,
  CreatorOrderSummary,
  Tier,
} from '../../../data/api/generated/types';
import { CreatorOrdersScreen } from './CreatorOrdersScreen';

async function renderWithOpenOrder(tier: Tier) {
  const order: CreatorOrderSummary = {
    id: 'order-1',
    number: 1046,
    status: 'paid',
    tier,
    items: [ORDER_ITEM],
    countryName: 'Germany',
    currency: 'EUR',
    revenueMinor: 5000,
    paidAt: '2020-01-05T09:12:00Z',
  };
  const buildPage = (status: string | undefined): CreatorOrderPage => ({
    items: status === 'paid' ? [order] : [],
    nextCursor: null,
    openOrderCount: 1,
  });
  const { user } = await renderComponent(<CreatorOrdersScreen />, {
    handlers: {
      'GET /me/shop/orders': ({ query }) => ({ body: buildPage(query.status) }),
    },
  });
  await screen.findByText('#1046');
  return user;
}

it('counts the open orders on their chip', async () => {
  await renderWithOpenOrder('basic');

  expect(screen.getByRole('button', { name: 'Open 1' })).toBeSelected();
});

it('filters by the selected status', async () => {
  const user = await renderWithOpenOrder('basic');

  await user.pressButton('Shipped');

  expect(await screen.findByText('No shipped orders')).toBeOnTheScreen();
});

it.each([
  [1, 'basic'],
  [0, 'premium'],
] as const)(
  'shows %i print buttons when the only open order is %s',
  async (expectedCount, tier) => {
    await renderWithOpenOrder(tier);

    expect(
      screen.queryAllByRole('button', { name: 'Print open orders' }),
    ).toHaveLength(expectedCount);
  },
);
