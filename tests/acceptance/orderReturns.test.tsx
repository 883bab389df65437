import { screen } from '@testing-library/react-native';

import { signInAccount } from '../support/accounts';
import { renderApp } from '../support/renderApp';
import {
  createSale,
  createSaleWithOpenReturn,
  createShippedSale,
} from '../support/testSales';

async function openReturnAsStaff(orderNumber: number) {
  const { user } = await renderApp({ account: await signInAccount('staff') });
  await user.pressTab('Orders');
  await user.pressButton('Returns');
  await screen.findByRole('heading', { name: 'Returns' });
  await user.fillField('Search by order number', String(orderNumber));
  await user.pressButton(new RegExp(`^#${orderNumber} `));
  return user;
}

it('cancels an order from which the fan withdraws before it ships', async () => {
  const { fan, order } = await createSale();
  const { user } = await renderApp({
    account: fan,
    linkPath: `open/orders/${order.id}`,
  });

  await user.pressButton(/^Cancel order/);
  await user.pressButton('Continue');
  await user.pressButton('Confirm withdrawal');

  expect(await screen.findByText('Cancelled by the buyer')).toBeOnTheScreen();
});

it('opens a return for only the units that the fan chose', async () => {
  const { fan, order } = await createShippedSale({ quantity: 3 });
  const { user } = await renderApp({
    account: fan,
    linkPath: `open/orders/${order.id}`,
  });

  await user.pressButton(/^Return items/);
  await user.pressButton('Decrease quantity of Harbor Tee');
  await user.pressButton('Continue');
  await user.pressButton('Confirm withdrawal');
  await screen.findByRole('button', { name: 'View return label' });

  const { returns } = await fan.api.request(
    'get',
    '/orders/{order_id}/returns',
    {
      path: { order_id: order.id },
    },
  );
  expect(returns).toMatchObject([{ items: [{ quantity: 2 }] }]);
});

it("shows staff the creator's address once they refund a Basic return", async () => {
  const { order } = await createSaleWithOpenReturn();
  const user = await openReturnAsStaff(order.number);

  await user.pressButton('Refund');
  await user.pressButton('Yes, refund');

  expect(
    await screen.findByLabelText(/^Forward to: Maya Lindner/),
  ).toBeOnTheScreen();
});

it('shows the fan why staff rejected a return', async () => {
  const { fan, order } = await createSaleWithOpenReturn();
  const user = await openReturnAsStaff(order.number);

  await user.pressButton('Reject');
  await user.fillField('Reason', 'The parcel was empty.');
  await user.pressButton('Reject return');
  await screen.findByLabelText(/^Rejected/);
  await screen.unmountAsync();
  await renderApp({ account: fan, linkPath: `open/orders/${order.id}` });

  expect(await screen.findByText(/The parcel was empty\./)).toBeOnTheScreen();
});
