import type { Currency, ShopSummary } from '../data/api/generated/types';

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

/** Units of a variant share a line only if they have the same personalization. */
export function getCartLineKey(line: CartLine): string {
  return `${line.variantId}:${line.personalizationText ?? ''}`;
}

export function sumQuantities(lines: readonly CartLine[]): number {
  return lines.reduce((sum, line) => sum + line.quantity, 0);
}
