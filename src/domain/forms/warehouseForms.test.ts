import {
  findKitSizeError,
  inboundCountFormSchema,
  kitRequestFormSchema,
  stockCorrectionFormSchema,
} from './warehouseForms';

describe('kitRequestFormSchema', () => {
  it('omits variants whose quantity is blank or 0', () => {
    const request = kitRequestFormSchema.parse({
      quantityByVariantId: { small: '', medium: ' 12 ', large: '0' },
    });

    expect(request).toEqual({ lines: [{ variantId: 'medium', quantity: 12 }] });
  });

  it.each([
    ['1.5', 'Enter a whole number, in digits only.'],
    ['-1', 'Enter a whole number, in digits only.'],
    ['10001', 'Enter 10000 or less.'],
  ])('rejects the quantity "%s" at its variant', (quantity, message) => {
    const { error } = kitRequestFormSchema.safeParse({
      quantityByVariantId: { small: quantity },
    });

    expect(error?.issues).toMatchObject([
      { path: ['quantityByVariantId', 'small'], message },
    ]);
  });
});

describe('findKitSizeError', () => {
  it.each([
    [0, 'Enter a quantity for at least one item.'],
    [1, null],
    [100, null],
    [
      101,
      'A kit holds up to 100 different items. Request another kit for the rest.',
    ],
  ])('checks a request of %d lines', (lineCount, expected) => {
    const lines = Array.from({ length: lineCount }, (_, index) => ({
      variantId: `variant-${index}`,
      quantity: 1,
    }));

    expect(findKitSizeError({ lines })).toBe(expected);
  });
});

describe('inboundCountFormSchema', () => {
  it('keeps a count of 0', () => {
    expect(
      inboundCountFormSchema.parse({ quantityByVariantId: { small: '0' } }),
    ).toEqual({ lines: [{ variantId: 'small', receivedQuantity: 0 }] });
  });

  it('rejects a blank count', () => {
    const { error } = inboundCountFormSchema.safeParse({
      quantityByVariantId: { small: '' },
    });

    expect(error?.issues).toMatchObject([
      { message: 'This field is required.' },
    ]);
  });
});

describe('stockCorrectionFormSchema', () => {
  it('requires a reason', () => {
    const { error } = stockCorrectionFormSchema.safeParse({
      quantity: '1',
      reason: null,
      note: '',
    });

    expect(error?.issues).toMatchObject([
      { path: ['reason'], message: 'Choose a reason.' },
    ]);
  });
});
