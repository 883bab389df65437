import { screen, waitFor } from '@testing-library/react-native';

import { readEmailedCode } from '../support/accounts';
import { renderApp } from '../support/renderApp';
import { createCreator } from '../support/testData';
import { createSale } from '../support/testSales';

async function openAccountSetup() {
  const creator = await createCreator();
  const { user } = await renderApp({
    account: creator,
    linkPath: 'open/payouts',
  });
  await user.pressButton(/^Payout account/);
  return { user, creator };
}

async function submitBankAccount(iban = 'de89 3704 0044 0532 0130 00') {
  const { user, creator } = await openAccountSetup();
  await user.fillField('Account holder', 'Maya Lindner');
  await user.fillField('IBAN', iban);
  await user.pressButton('Email me a code');
  return { user, creator };
}

async function openStatementOfPremiumSale() {
  const { creator } = await createSale({ tier: 'premium' });
  const app = await renderApp({ account: creator, linkPath: 'open/payouts' });
  await app.user.pressButton(/^Statement/);
  return app;
}

it('saves a bank account with the emailed code and shows it masked', async () => {
  const { user, creator } = await submitBankAccount();

  await user.fillField('6-digit code', await readEmailedCode(creator.email));
  await user.pressButton('Save account');

  expect(
    await screen.findByText('Bank account · DE•• •••• 3000'),
  ).toBeOnTheScreen();
});

it('saves a PayPal address with the emailed code and shows it masked', async () => {
  const { user, creator } = await openAccountSetup();
  await user.chooseOption(/^PayPal/);
  await user.fillField('PayPal email', 'maya@example.com');
  await user.pressButton('Email me a code');

  await user.fillField('6-digit code', await readEmailedCode(creator.email));
  await user.pressButton('Save account');

  expect(
    await screen.findByText('PayPal · m•••@example.com'),
  ).toBeOnTheScreen();
});

it('explains a wrong code for the payout account', async () => {
  const { user, creator } = await submitBankAccount();
  const code = await readEmailedCode(creator.email);

  await user.fillField('6-digit code', code === '000000' ? '000001' : '000000');
  await user.pressButton('Save account');

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
});

it('flags an IBAN with wrong check digits', async () => {
  await submitBankAccount('DE88 3704 0044 0532 0130 00');

  expect(await screen.findByRole('alert')).toHaveTextContent(/IBAN/);
});

it("deducts the fee from a Premium sale's earnings in the statement", async () => {
  const { user } = await openStatementOfPremiumSale();

  await user.pressButton(/^Sale #\d+ · \+€18.00/);

  expect(await screen.findByLabelText('Fanfold fee: -€2.00')).toBeOnTheScreen();
});

it('shares the statement as a CSV file', async () => {
  const { user, device } = await openStatementOfPremiumSale();

  await user.pressButton('Share as CSV');

  await waitFor(() =>
    expect(device.shareSheet.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({
        fileName: 'fanfold-earnings.csv',
        mimeType: 'text/csv',
      }),
    ),
  );
});
