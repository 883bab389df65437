import { signInAccount } from '../support/accounts';
import {
  expectText,
  fillField,
  pressButton,
  pressTab,
} from '../support/browser/actions';
import { expect, test } from '../support/browser/fixtures';
import { openStaffKit, submitTracking } from '../support/browser/fulfillment';
import {
  createCreator,
  createPaidOrder,
  createProduct,
} from '../support/testData';

test("a kit goes from a creator's request to a fan's delivered order", async ({
  openApp,
}) => {
  const creator = await createCreator();
  const fan = await signInAccount('fan');
  const product = await createProduct(creator, { tier: 'premium', stock: 0 });
  const creatorPage = await openApp({ account: creator });
  const staffPage = await openApp({ account: await signInAccount('staff') });

  const kitNumber = await test.step('the creator requests a kit', async () => {
    await pressButton(creatorPage, 'Fulfillment');
    await pressButton(creatorPage, 'Request a kit');
    await fillField(creatorPage, 'Quantity of Harbor Tee', '10');
    await pressButton(creatorPage, 'Send me the kit');
    const title = await creatorPage
      .getByRole('heading', { name: /^Kit #/ })
      .innerText();
    return Number(title.replace('Kit #', ''));
  });

  await test.step('staff print the labels and send the kit', async () => {
    await openStaffKit(staffPage, kitNumber);
    await pressButton(staffPage, /^Kit labels/);
    await expect(
      staffPage.getByTitle(`kit-${kitNumber}-labels.pdf`),
    ).toBeVisible();
    await pressButton(staffPage, 'Back');
    await pressButton(staffPage, 'Mark kit sent');
    await submitTracking(staffPage, 'Confirm kit sent');
  });

  await test.step('the creator posts the items', async () => {
    await pressButton(creatorPage, /^Return label/);
    await expect(
      creatorPage.getByTitle(`kit-${kitNumber}-return-label.pdf`),
    ).toBeVisible();
    await pressButton(creatorPage, 'Back');
    await pressButton(creatorPage, 'Add tracking');
    await submitTracking(creatorPage, 'Save tracking');
    await expectText(creatorPage, 'In transit');
  });

  await test.step('staff count one unit fewer', async () => {
    await pressButton(staffPage, 'Count and receive');
    await fillField(staffPage, 'Counted units of Harbor Tee', '9');
    await pressButton(staffPage, 'Review count');
    await pressButton(staffPage, 'Yes, add to stock');
    await expectText(staffPage, '9 of 10 counted');
    await expectText(creatorPage, '1 missing');
  });

  const order = await createPaidOrder(fan, product);

  await test.step("staff ship a fan's order", async () => {
    await pressButton(staffPage, 'Back');
    await pressTab(staffPage, 'Orders');
    await fillField(staffPage, 'Search by order number', String(order.number));
    await pressButton(staffPage, new RegExp(`^#${order.number} `));
    await pressButton(staffPage, 'Mark shipped');
    await submitTracking(staffPage, 'Confirm shipment');
    await expectText(staffPage, 'Marked as shipped');
  });

  await test.step('the fan confirms the delivery', async () => {
    const fanPage = await openApp({ account: fan });
    await pressTab(fanPage, 'My Orders');
    await pressButton(fanPage, /Shipped · Harbor Tee/);
    await pressButton(fanPage, 'Mark as received');
    await pressButton(fanPage, 'Yes, it arrived');
    await pressButton(fanPage, 'Back');
    await expect(
      fanPage.getByRole('button', { name: /Delivered · Harbor Tee/ }),
    ).toBeVisible();
  });

  await test.step('the creator sees the remaining stock', async () => {
    await pressButton(creatorPage, 'Back');
    await pressButton(creatorPage, 'Stock');
    await expectText(creatorPage, '8 in stock');
  });
});
