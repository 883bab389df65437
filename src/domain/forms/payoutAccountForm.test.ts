import { payoutAccountFormSchema } from './payoutAccountForm';

const BANK_ACCOUNT = {
  holderName: 'Maya Lindner',
  iban: 'DE89370400440532013000',
};
const BLANK_BANK_ACCOUNT = { holderName: '', iban: '' };

it('ignores the PayPal address when the method is bank', () => {
  expect(
    payoutAccountFormSchema.parse({
      method: 'bank',
      bankAccount: BANK_ACCOUNT,
      paypalEmail: 'maya@',
    }),
  ).toEqual({ bankAccount: BANK_ACCOUNT });
});

it('ignores the bank account when the method is PayPal', () => {
  expect(
    payoutAccountFormSchema.parse({
      method: 'paypal',
      bankAccount: BLANK_BANK_ACCOUNT,
      paypalEmail: 'maya@example.com',
    }),
  ).toEqual({ paypalEmail: 'maya@example.com' });
});

it.each([
  ['bank', ['bankAccount.holderName', 'bankAccount.iban']],
  ['paypal', ['paypalEmail']],
])('requires the fields of the method %s', (method, expectedPaths) => {
  const { error } = payoutAccountFormSchema.safeParse({
    method,
    bankAccount: BLANK_BANK_ACCOUNT,
    paypalEmail: '',
  });

  expect(error?.issues.map(issue => issue.path.join('.'))).toEqual(
    expectedPaths,
  );
});
