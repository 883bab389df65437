import { screen } from '@testing-library/react-native';

import { signInAccount, type TestAccount } from '../support/accounts';
import { renderApp } from '../support/renderApp';
import { createSale, createShippedSale } from '../support/testSales';
import type { createUser } from '../support/user';

async function openOnlyOrder(creator: TestAccount) {
  const { user } = await renderApp({ account: creator });
  await user.pressTab('Orders');
  await user.pressButton(/^#\d+ .*Harbor Tee/);
  await screen.findByText('Earnings');
  return user;
}

async function markShipped(
  user: ReturnType<typeof createUser>,
  trackingNumber: string,
) {
  await user.pressButton('Mark shipped');
  await user.pressButton('Carrier: Choose');
  await user.chooseOption('DHL');
  await user.fillField('Tracking number', trackingNumber);
  await user.pressButton('Confirm shipment');
  await screen.findByText('Marked as shipped');
}

async function switchToMyOrders(fan: TestAccount) {
  await screen.unmountAsync();
  const { user } = await renderApp({ account: fan });
  await user.pressTab('My Orders');
}

it('acceptance 9: shows the creator a Premium order without address or ship actions, sent by the platform', async () => {
  const { creator } = await createSale({ tier: 'premium' });

  await openOnlyOrder(creator);

  expect(
    screen.queryByText(/Erika Mustermann|Beispielstraße/),
  ).not.toBeOnTheScreen();
  expect(
    screen.queryAllByRole('button', { name: /ship|label|cancel/i }),
  ).toHaveLength(0);
  expect(
    screen.getByLabelText(/^Sender on the label: Fanfold/),
  ).toBeOnTheScreen();
});

it("acceptance 10: shows a shipped order and its tracking number in the fan's My Orders", async () => {
  const { creator, fan } = await createSale();

  await markShipped(await openOnlyOrder(creator), '0034 0434 1610 9404 2557');
  await switchToMyOrders(fan);

  expect(await screen.findByText('Shipped')).toBeOnTheScreen();
  expect(screen.getByText('DHL · 00340434161094042557')).toBeOnTheScreen();
});

it('lets staff ship a Premium order that they find by its number', async () => {
  const { fan, order } = await createSale({ tier: 'premium' });
  const { user } = await renderApp({ account: await signInAccount('staff') });

  await user.pressTab('Orders');
  await user.fillField('Search by order number', `#${order.number}`);
  await user.pressButton(new RegExp(`^#${order.number} `));
  await markShipped(user, 'JJD000390007');
  await switchToMyOrders(fan);

  expect(await screen.findByText('DHL · JJD000390007')).toBeOnTheScreen();
});

it('corrects a tracking number', async () => {
  const { creator, order } = await createShippedSale();
  const { user } = await renderApp({
    account: creator,
    linkPath: `open/sales/${order.id}`,
  });

  await user.pressButton('Correct tracking');
  await user.fillField('Tracking number', 'rb 1234-5678 5 gb');
  await user.pressButton('Save tracking');

  expect(await screen.findByText('RB123456785GB')).toBeOnTheScreen();
});

it('leaves no earnings once the creator cancels and refunds', async () => {
  const { creator } = await createSale();
  const user = await openOnlyOrder(creator);

  await user.pressButton('Cancel and refund');
  await user.pressButton('Yes, cancel and refund');

  expect(await screen.findByLabelText('You earn: €0.00')).toBeOnTheScreen();
});

it('starts the return window when the fan marks the order as received', async () => {
  const { fan, order } = await createShippedSale();
  const { user } = await renderApp({
    account: fan,
    linkPath: `open/orders/${order.id}`,
  });

  await user.pressButton('Mark as received');
  await user.pressButton('Yes, it arrived');

  expect(
    await screen.findByRole('button', { name: /^Return items.* until \d/ }),
  ).toBeOnTheScreen();
});
