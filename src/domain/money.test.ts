import { formatMoney, parseAmountMinor } from './money';

describe('parseAmountMinor', () => {
  it.each([
    ['12,34', 1234],
    ['12.34', 1234],
    ['12', 1200],
    ['12,5', 1250],
    ['.5', 50],
    ['12,-', 1200],
    [' € 19,90 ', 1990],
    ['19.90 EUR', 1990],
    ['1.234,50', 123450],
    ['1,234.50', 123450],
    ['1 234,50', 123450],
    ["1'234.50", 123450],
    ['１２．３４', 1234],
  ])('parses %p as %p cents', (text, amountMinor) => {
    expect(parseAmountMinor(text, 'EUR')).toEqual({
      isValid: true,
      amountMinor,
    });
  });

  it('reads a separator before three digits as grouping in JPY', () => {
    expect(parseAmountMinor('3,200', 'JPY')).toEqual({
      isValid: true,
      amountMinor: 3200,
    });
  });

  it('scales whole forints to minor units', () => {
    expect(parseAmountMinor('4990', 'HUF')).toEqual({
      isValid: true,
      amountMinor: 499000,
    });
  });

  it.each([
    ['1.234', 'EUR', 'Write 1234, or use at most 2 decimals.'],
    ['0.999', 'EUR', 'Use at most 2 decimals.'],
    ['12.5', 'JPY', 'JPY amounts have no decimals.'],
    ['', 'EUR', 'Enter an amount like 19.90.'],
    ['-5', 'EUR', 'Enter an amount like 19.90.'],
    ['2k', 'EUR', 'Enter an amount like 19.90.'],
    ['1.2.3', 'EUR', 'Enter an amount like 19.90.'],
  ] as const)('rejects %p in %s with the cause', (text, currency, message) => {
    expect(parseAmountMinor(text, currency)).toEqual({
      isValid: false,
      message,
    });
  });
});

describe('formatMoney', () => {
  it.each([
    [683000, 'EUR', '€6,830.00'],
    [3200, 'JPY', '¥3,200'],
    [499000, 'HUF', 'HUF\u00a04,990'],
  ] as const)(
    'formats %p minor units of %s as %p',
    (amountMinor, currency, expected) => {
      expect(formatMoney(amountMinor, currency)).toBe(expected);
    },
  );
});
