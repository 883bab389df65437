import { constraints } from '../data/api/generated/constraints';
import type {
  CartLineRequest,
  CartProblem,
  Currency,
  PublicProduct,
  PublicVariant,
  Quote,
  ShopSummary,
} from '../data/api/generated/types';
import { formatMoney } from './money';

export const MAX_LINE_QUANTITY = constraints.CartLineRequest.quantity.maximum;
export const MAX_LINE_COUNT = constraints.QuoteRequest.lines.maxItems;

export type CartShop = Pick<
  ShopSummary,
  'id' | 'slug' | 'displayName' | 'avatarUrl' | 'accentColor'
>;

/** The fields from `title` on are a copy for offline display. A quote has the current values. */
export interface CartLine {
  productId: string;
  variantId: string;
  quantity: number;
  personalizationText: string | null;
  title: string;
  variantLabel: string;
  thumbnailUrl: string;
  priceMinor: number;
  currency: Currency;
}

export interface CartLineStatus {
  unitPriceText: string;
  availableQuantity: number;
  /** Why the quantity cannot exceed `availableQuantity`. */
  limitMessage: string | null;
  /** Why the line prevents checkout. */
  problemMessage: string | null;
}

export function buildCartLine(
  product: PublicProduct,
  variant: PublicVariant,
  choices: Pick<CartLine, 'quantity' | 'personalizationText'>,
): CartLine {
  return {
    ...choices,
    productId: product.id,
    variantId: variant.id,
    title: product.title,
    variantLabel: variant.label,
    thumbnailUrl: product.thumbnailUrl,
    priceMinor: product.priceMinor,
    currency: product.currency,
  };
}

/** Units of a variant share a line only if they have the same personalization. */
export function getCartLineKey(line: CartLineRequest): string {
  return `${line.variantId}:${line.personalizationText ?? ''}`;
}

/** A full cart still takes more units of a line that it already has. */
export function canAddCartLine(
  lines: readonly CartLine[],
  newLine: CartLine,
): boolean {
  return (
    new Set([...lines, newLine].map(getCartLineKey)).size <= MAX_LINE_COUNT
  );
}

export function sumQuantities(lines: readonly CartLine[]): number {
  return lines.reduce((sum, line) => sum + line.quantity, 0);
}

/** Falls back to the line's own price if `quote` is missing or is for other cart contents. */
export function getCartLineStatus(
  line: CartLine,
  lineIndex: number,
  quote: Quote | undefined,
): CartLineStatus {
  const storedPriceText = formatMoney(line.priceMinor, line.currency);
  const quotedLine = quote?.lines[lineIndex];
  if (!quote || quotedLine?.variantId !== line.variantId) {
    return {
      unitPriceText: storedPriceText,
      availableQuantity: MAX_LINE_QUANTITY,
      limitMessage: null,
      problemMessage: null,
    };
  }
  return {
    unitPriceText: quotedLine.product
      ? formatMoney(quotedLine.product.priceMinor, quote.currency)
      : storedPriceText,
    availableQuantity: quotedLine.availableQuantity,
    limitMessage: quotedLine.limitMessage,
    problemMessage: quotedLine.problem?.message ?? null,
  };
}

/** Returns a problem that belongs to no single line, such as an overweight parcel. */
export function findParcelProblem(quote: Quote): CartProblem | null {
  return quote.lines.some(line => line.problem) ? null : quote.problem;
}
