import { screen } from '@testing-library/react-native';

import { signInAccount, type TestAccount } from '../support/accounts';
import { renderApp } from '../support/renderApp';
import {
  createCreator,
  createPaidOrder,
  createProduct,
  createStockedPremiumProduct,
} from '../support/testData';
import {
  createRequestedKit,
  createSentKit,
  type TestKit,
} from '../support/testKits';

async function openCountForm({ staff, shipment }: TestKit) {
  const { user } = await renderApp({ account: staff });
  await user.fillField(
    'Search by kit number or shop',
    `KIT-${shipment.number}`,
  );
  await user.pressButton(new RegExp(`^#${shipment.number} `));
  await user.pressButton('Count and receive');
  return user;
}

async function openCorrectionSheet() {
  const shopName = `Shop ${crypto.randomUUID()}`;
  const creator = await createCreator({ displayName: shopName });
  await createStockedPremiumProduct(creator, 10);
  const { user } = await renderApp({ account: await signInAccount('staff') });
  await user.pressButton('Stock');
  await user.fillField('Search by product or shop', shopName);
  await user.pressButton('Remove stock of Harbor Tee');
  await user.pressButton(/^Reason/);
  await user.chooseOption('Damaged');
  return { user, creator };
}

function receiveKit(
  { staff, shipment, product }: TestKit,
  receivedQuantity: number,
) {
  return staff.api.request('post', '/staff/inbound/{shipment_id}/receive', {
    path: { shipment_id: shipment.id },
    body: { lines: [{ variantId: product.variants[0]!.id, receivedQuantity }] },
  });
}

async function fetchFulfillmentStock(creator: TestAccount) {
  const { items } = await creator.api.request('get', '/warehouse-stock');
  return items[0]?.variants[0]?.fulfillmentStock;
}

it('acceptance 8: receiving 10 units stocks a Premium product and makes it buyable', async () => {
  const kit = await createSentKit();
  expect(await fetchFulfillmentStock(kit.creator)).toBe(0);
  const user = await openCountForm(kit);

  await user.fillField('Counted units of Harbor Tee', '10');
  await user.pressButton('Review count');
  await user.pressButton('Yes, add to stock');
  await screen.findByText('10 of 10 counted');

  expect(await fetchFulfillmentStock(kit.creator)).toBe(10);
  expect(
    await createPaidOrder(await signInAccount('fan'), kit.product),
  ).toMatchObject({ status: 'paid' });
});

it('keeps an entered count when filling in the sent quantities', async () => {
  const user = await openCountForm(
    await createSentKit({
      variants: [
        { label: 'S', stock: 0 },
        { label: 'M', stock: 0 },
      ],
    }),
  );
  await user.fillField('Counted units of Harbor Tee · M', '3');

  await user.pressButton('Fill in as sent');
  await user.pressButton('Review count');

  expect(await screen.findByText('Add 13 units to stock?')).toBeOnTheScreen();
});

it('tells staff when a colleague has already received the kit', async () => {
  const kit = await createSentKit();
  const user = await openCountForm(kit);
  await user.pressButton('Fill in as sent');
  await user.pressButton('Review count');
  await receiveKit(kit, 10);

  await user.pressButton('Yes, add to stock');

  expect(await screen.findByText(/already been received/)).toBeOnTheScreen();
});

it('shows the creator a difference between sent and counted units', async () => {
  const kit = await createSentKit();
  await receiveKit(kit, 8);

  await renderApp({
    account: kit.creator,
    linkPath: `open/inbound/${kit.shipment.id}`,
  });

  expect(await screen.findByText('Sent 10 · Counted 8')).toBeOnTheScreen();
});

it('refuses a kit request without a quantity', async () => {
  const creator = await createCreator();
  await createProduct(creator, { tier: 'premium', stock: 0 });
  const { user } = await renderApp({ account: creator });
  await user.pressButton('Fulfillment');
  await user.pressButton('Request a kit');

  await user.pressButton('Send me the kit');

  expect(
    await screen.findByText('Enter a quantity for at least one item.'),
  ).toBeOnTheScreen();
});

it('focuses the variant to restock in the kit request', async () => {
  const creator = await createCreator();
  await createProduct(creator, {
    tier: 'premium',
    variants: [
      { label: 'S', stock: 0 },
      { label: 'M', stock: 0 },
    ],
  });
  const { user } = await renderApp({ account: creator });

  await user.pressButton('Restock Harbor Tee · M');

  expect(await screen.findByLabelText('Quantity of Harbor Tee · M')).toHaveProp(
    'autoFocus',
    true,
  );
});

it('cancels a kit request', async () => {
  const { creator, shipment } = await createRequestedKit();
  const { user } = await renderApp({
    account: creator,
    linkPath: `open/inbound/${shipment.id}`,
  });

  await user.pressButton('Cancel request');
  await user.pressButton('Yes, cancel it');
  await screen.findByText('Kit request cancelled');

  expect(await creator.api.request('get', '/inbound')).toMatchObject({
    items: [],
  });
});

it('removes damaged units from warehouse stock', async () => {
  const { user, creator } = await openCorrectionSheet();

  await user.fillField('Units to remove', '3');
  await user.pressButton('Remove units');
  await screen.findByText('3 units removed from stock');

  expect(await fetchFulfillmentStock(creator)).toBe(7);
});

it('refuses to remove more units than are in stock', async () => {
  const { user } = await openCorrectionSheet();

  await user.fillField('Units to remove', '11');
  await user.pressButton('Remove units');

  expect(await screen.findByText('Only 10 in stock.')).toBeOnTheScreen();
});
