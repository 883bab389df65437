import { constraints } from '../data/api/generated/constraints';

const LINK_PATTERN =
  /\/s\/([a-z0-9-]{3,30})(?:\/p\/([0-9a-f-]{36}))?\/?(\?\S*)?/i;
const REF_PARAMETER = /[?&]ref=(\w+)/;

export interface StorefrontLink {
  slug: string;
  productId?: string;
  ref?: string;
}

/** Finds a shop or product link in `text`, which may be a whole shared message. */
export function findStorefrontLink(text: string): StorefrontLink | null {
  const [, slug, productId, queryString = ''] = LINK_PATTERN.exec(text) ?? [];
  if (!slug) {
    return null;
  }
  return { slug, productId, ref: REF_PARAMETER.exec(queryString)?.[1] };
}

/** A link may repeat `ref` or make it too long, and the server would then refuse the order. */
export function normalizeLinkRef(
  ref: string | string[] | undefined,
): string | null {
  const firstRef = Array.isArray(ref) ? ref[0] : ref;
  return (
    firstRef?.slice(0, constraints.CreateOrderRequest.ref.maxLength) ?? null
  );
}
