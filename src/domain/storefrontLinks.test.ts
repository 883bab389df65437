import { findStorefrontLink, normalizeLinkRef } from './storefrontLinks';

const PRODUCT_ID = '0b0e7a52-6c1d-4d0c-9a57-3f2a1c9d8e77';

describe('findStorefrontLink', () => {
  it.each([
    'https://fanfold.example/s/run-with-me',
    'fanfold.example/s/run-with-me/',
    'fanfold://s/run-with-me',
    ' New merch: https://fanfold.example/s/run-with-me. Go!\n',
  ])('finds the shop in %j', text => {
    expect(findStorefrontLink(text)).toEqual({ slug: 'run-with-me' });
  });

  it('finds the product, and ref among other parameters', () => {
    const text = `https://fanfold.example/s/run/p/${PRODUCT_ID}?igsh=1&ref=tiktok`;

    expect(findStorefrontLink(text)).toEqual({
      slug: 'run',
      productId: PRODUCT_ID,
      ref: 'tiktok',
    });
  });

  it.each(['run with me', 'AC/DC', 'https://fanfold.example/'])(
    'returns null for %j',
    text => {
      expect(findStorefrontLink(text)).toBeNull();
    },
  );
});

describe('normalizeLinkRef', () => {
  it('takes the first value of a repeated parameter', () => {
    expect(normalizeLinkRef(['newsletter', 'blog'])).toBe('newsletter');
  });

  it("truncates to the server's limit", () => {
    expect(normalizeLinkRef('x'.repeat(3000))).toHaveLength(2000);
  });
});
