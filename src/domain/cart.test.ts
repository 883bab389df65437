import {
  buildLine,
  buildQuote,
  buildQuotedLine,
} from '../../tests/support/storefrontFixtures';
import { findParcelProblem, getCartLineStatus } from './cart';

describe('getCartLineStatus', () => {
  const line = buildLine({ priceMinor: 2975 });

  it('prefers the quoted price and currency', () => {
    const quote = buildQuote({ currency: 'USD' });

    expect(getCartLineStatus(line, 0, quote).unitPriceText).toBe('$10.00');
  });

  it('uses the stored price without a quote', () => {
    expect(getCartLineStatus(line, 0, undefined).unitPriceText).toBe('€29.75');
  });

  it('ignores a quoted line of another variant', () => {
    const quote = buildQuote({
      lines: [buildQuotedLine({ variantId: 'removed' })],
    });

    expect(getCartLineStatus(line, 0, quote).unitPriceText).toBe('€29.75');
  });
});

describe('findParcelProblem', () => {
  const problem = { code: 'not_shippable', message: 'Too heavy' } as const;

  it('returns a problem that no line has', () => {
    expect(findParcelProblem(buildQuote({ problem }))).toEqual(problem);
  });

  it("returns null for a line's problem", () => {
    const quote = buildQuote({
      problem,
      lines: [buildQuotedLine({ problem })],
    });

    expect(findParcelProblem(quote)).toBeNull();
  });
});
