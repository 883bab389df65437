import { signInAccount } from '../support/accounts';
import {
  chooseOption,
  expectText,
  fillField,
  pressButton,
  pressTab,
} from '../support/browser/actions';
import { test } from '../support/browser/fixtures';
import { createCreator, createProduct } from '../support/testData';
import { captureScreen } from './captureScreen';

test('report and takedown', async ({ openApp }) => {
  const creator = await createCreator();
  const product = await createProduct(creator, { title: 'Bootleg Tour Tee' });
  const fanPage = await openApp({
    account: await signInAccount('fan'),
    path: `/s/${creator.shop.slug}/p/${product.id}`,
  });
  await pressButton(fanPage, /^Report/);
  await pressButton(fanPage, 'Send report');
  await captureScreen(fanPage, 'report-form');
  await fanPage.getByLabel("What's wrong?").click();
  await captureScreen(fanPage, 'report-reasons');
  await chooseOption(fanPage, 'Stolen or counterfeit work');
  await fillField(fanPage, 'Details (optional)', 'This is my artwork.');
  await pressButton(fanPage, 'Send report');
  await expectText(fanPage, 'Our team will review your report.');

  const page = await openApp({ account: await signInAccount('staff') });
  await pressTab(page, 'Reports');
  await captureScreen(page, 'staff-reports');
  await pressButton(page, /Bootleg Tour Tee/);
  await captureScreen(page, 'staff-report');

  await pressButton(page, 'Take down');
  await fillField(page, 'Reason', "It uses another artist's work.");
  await captureScreen(page, 'staff-report-takedown');
  await pressButton(page, 'Yes, take it down');
  await expectText(page, 'This product is taken down');
  await captureScreen(page, 'staff-report-actioned');
  await pressButton(page, 'Undo takedown');
  await captureScreen(page, 'staff-report-undo');
});

test('report queue without reports', async ({ openApp }) => {
  const page = await openApp({ account: await signInAccount('staff') });
  await pressTab(page, 'Reports');
  await pressButton(page, 'Dismissed');
  await captureScreen(page, 'staff-reports-empty');
});
