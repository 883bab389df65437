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
  const ref = REF_PARAMETER.exec(queryString)?.[1];
  return { slug, productId, ref: ref && truncateLinkRef(ref) };
}

/** The server would refuse an order whose `ref` is too long. */
export function truncateLinkRef(ref: string): string {
  return ref.slice(0, constraints.CreateOrderRequest.ref.maxLength);
}
