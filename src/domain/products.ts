/** How creators see their own products. */
import { isFuture } from 'date-fns/isFuture';

import type {
  CreatorProduct,
  CreatorProductCounts,
  CreatorProductQuery,
  CreatorProductSummary,
  PricePreview,
  Tier,
} from '../data/api/generated/types';
import { formatMoney } from './money';
import type { StatusBadge } from './orderStatus';
import { getCountryName } from './regions';
import { joinDetails } from './text';

export type ProductFilter = keyof CreatorProductCounts;

/** A product or, while offline, its list row, which lacks the `canChange` flags. */
export type EditableProduct = (CreatorProduct | CreatorProductSummary) &
  Partial<Pick<CreatorProduct, 'canChangeTier' | 'canChangeEditionSize'>>;

export const QUERY_BY_PRODUCT_FILTER: Record<
  ProductFilter,
  CreatorProductQuery
> = {
  all: {},
  lowStock: { isLowStock: true },
  published: { status: 'published' },
  draft: { status: 'draft' },
  archived: { status: 'archived' },
};

export const TIER_LABELS: Record<Tier, string> = {
  basic: 'Basic',
  premium: 'Premium',
};

const STATUS_BADGES = {
  published: { label: 'Published', tone: 'success' },
  scheduled: { label: 'Scheduled', tone: 'primary' },
  draft: { label: 'Draft', tone: 'warning' },
  archived: { label: 'Archived', tone: 'neutral' },
  takenDown: { label: 'Taken down', tone: 'error' },
} as const;

export function getProductStatusBadge({
  status,
  releaseAt,
  takedownReason,
}: Pick<
  CreatorProductSummary,
  'status' | 'releaseAt' | 'takedownReason'
>): StatusBadge {
  if (takedownReason !== null) {
    return STATUS_BADGES.takenDown;
  }
  const isScheduled =
    status === 'published' && releaseAt !== null && isFuture(releaseAt);
  return STATUS_BADGES[isScheduled ? 'scheduled' : status];
}

/** Returns text such as "24 in stock · M: 2 left", which names the variants that are low. */
export function formatStockSummary({
  availableStock,
  variants,
  tier,
}: Pick<
  CreatorProductSummary,
  'availableStock' | 'variants' | 'tier'
>): string {
  if (availableStock === 0) {
    return tier === 'premium' ? 'None in our warehouse' : 'Sold out';
  }
  const lowVariants =
    variants.length > 1 ? variants.filter(variant => variant.isLowStock) : [];
  return joinDetails(
    `${availableStock.toLocaleString('en')} in stock`,
    ...lowVariants.map(variant =>
      variant.availableStock === 0
        ? `${variant.label}: sold out`
        : `${variant.label}: ${variant.availableStock} left`,
    ),
  );
}

export function formatPricePreview(preview: PricePreview, tier: Tier): string {
  const earnings = formatMoney(preview[tier].earningsMinor, preview.currency);
  const fanPrice = formatMoney(preview.fanPriceMinor, preview.currency);
  const fanPriceText = preview.includesVat
    ? `Fans in ${getCountryName(preview.fanCountry)} pay ${fanPrice} incl. VAT.`
    : 'Fans pay any VAT on top.';
  return `You earn ${earnings}. ${fanPriceText}`;
}

/** Returns "8523.80" for "852380". */
export function formatTariffCode(tariffCode: string): string {
  return `${tariffCode.slice(0, 4)}.${tariffCode.slice(4)}`;
}
