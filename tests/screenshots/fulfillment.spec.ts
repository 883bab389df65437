import { signInSeededAccount } from '../support/accounts';
import {
  chooseOption,
  expectText,
  fillField,
  pressButton,
} from '../support/browser/actions';
import { test } from '../support/browser/fixtures';
import { openStaffKit } from '../support/browser/fulfillment';
import { createCreator } from '../support/testData';
import { createRequestedKit, createSentKit } from '../support/testKits';
import { captureScreen } from './captureScreen';

const LONG_TITLE_PRODUCT = {
  title: 'Midnight Harbor Anniversary Tour Heavyweight Hoodie 🌙',
  variants: ['S', 'M', 'XXL, extra long sleeves'].map(label => ({
    label,
    stock: 0,
  })),
};

test("the creator's fulfillment", async ({ openApp }) => {
  const page = await openApp({
    account: await signInSeededAccount('creator'),
  });
  await pressButton(page, 'Fulfillment');
  await captureScreen(page, 'fulfillment');

  await pressButton(page, /To pack/);
  await captureScreen(page, 'fulfillment-kit-sent');

  await pressButton(page, 'Add tracking');
  await captureScreen(page, 'fulfillment-tracking');

  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Stock');
  await captureScreen(page, 'fulfillment-stock');

  await pressButton(page, 'How it works');
  await captureScreen(page, 'fulfillment-guide');

  await pressButton(page, 'Close');
  await pressButton(page, 'Request a kit');
  await fillField(page, 'Quantity of Tempo Hoodie · M', '25');
  await captureScreen(page, 'fulfillment-request');

  await fillField(page, 'Quantity of Tempo Hoodie · M', '25000');
  await pressButton(page, 'Send me the kit');
  await captureScreen(page, 'fulfillment-request-invalid');
});

test('fulfillment of a new shop', async ({ openApp }) => {
  const page = await openApp({ account: await createCreator() });
  await pressButton(page, 'Fulfillment');
  await captureScreen(page, 'fulfillment-empty');

  await pressButton(page, 'Corrections');
  await captureScreen(page, 'fulfillment-corrections-empty');

  await pressButton(page, 'Request a kit');
  await captureScreen(page, 'fulfillment-request-empty');
});

test('a requested kit', async ({ openApp }) => {
  const { creator, staff, shipment } = await createRequestedKit();
  const staffPage = await openApp({ account: staff });
  await expectText(staffPage, 'Harbor Lights');
  await captureScreen(staffPage, 'inbound');

  await fillField(staffPage, 'Search by kit number or shop', '999999');
  await expectText(staffPage, 'No kit found');
  await captureScreen(staffPage, 'inbound-empty');

  await openStaffKit(staffPage, shipment.number);
  await captureScreen(staffPage, 'inbound-kit-requested');

  await pressButton(staffPage, 'Mark kit sent');
  await captureScreen(staffPage, 'inbound-send-kit');

  const path = `/open/inbound/${shipment.id}`;
  const page = await openApp({ account: creator, path });
  await expectText(page, 'Cancel request');
  await captureScreen(page, 'fulfillment-kit-requested');

  await pressButton(page, 'Cancel request');
  await captureScreen(page, 'fulfillment-cancel');

  await pressButton(page, 'Yes, cancel it');
  await expectText(page, 'Kit request cancelled');
  await page.goto(path);
  await expectText(page, "This isn't available");
  await captureScreen(page, 'fulfillment-kit-error');
});

test('a count and a stock correction', async ({ openApp }) => {
  const { creator, staff, shipment } = await createSentKit(LONG_TITLE_PRODUCT);
  const staffPage = await openApp({ account: staff });
  await openStaffKit(staffPage, shipment.number);
  await pressButton(staffPage, 'Count and receive');
  await pressButton(staffPage, 'Fill in as sent');
  await fillField(staffPage, /^Counted units of .* M$/, '3');
  await captureScreen(staffPage, 'inbound-count');

  await pressButton(staffPage, 'Review count');
  await captureScreen(staffPage, 'inbound-count-confirmation');

  await pressButton(staffPage, 'Yes, add to stock');
  await expectText(staffPage, '23 of 30 counted');
  await captureScreen(staffPage, 'inbound-kit-received');

  await pressButton(staffPage, 'Back');
  await pressButton(staffPage, 'Stock');
  await captureScreen(staffPage, 'inbound-stock');

  const removeButton = staffPage
    .getByRole('button', { name: /^Remove stock of Midnight/ })
    .first();
  await removeButton.click();
  await fillField(staffPage, 'Units to remove', '2');
  await fillField(
    staffPage,
    'Note',
    'Water got into the box on the top shelf.',
  );
  await pressButton(staffPage, /^Reason/);
  await chooseOption(staffPage, 'Damaged');
  await captureScreen(staffPage, 'inbound-stock-correction');

  await pressButton(staffPage, 'Remove units');
  await expectText(staffPage, '2 units removed from stock');
  await removeButton.click();
  await expectText(staffPage, 'Earlier corrections');
  await captureScreen(staffPage, 'inbound-stock-correction-history');

  const page = await openApp({ account: creator });
  await pressButton(page, 'Fulfillment');
  await pressButton(page, /Count differs/);
  await captureScreen(page, 'fulfillment-kit-received');

  await pressButton(page, 'Back');
  await pressButton(page, 'Corrections');
  await captureScreen(page, 'fulfillment-corrections');
});
