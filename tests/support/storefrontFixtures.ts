/** Responses of the storefront and lines of a cart, for tests without the real server. */
import type {
  PublicProduct,
  PublicProductPage,
  PublicShop,
  PublicVariant,
  Quote,
  QuotedLine,
} from '../../src/data/api/generated/types';
import type { CartLine } from '../../src/domain/cart';

export const SHOP: PublicShop = {
  id: 'shop-1',
  slug: 'run-with-me',
  url: 'https://fanfold.example/s/run-with-me',
  displayName: 'Run With Me',
  bio: '',
  avatarUrl: null,
  bannerUrl: null,
  bannerThumbnailUrl: null,
  accentColor: '#C2410C',
  layout: 'grid',
  socialLinks: [{ type: 'instagram', url: 'https://instagram.com/runwithme' }],
  productCount: 1,
  isFollowing: false,
  isOwnShop: false,
};

export const OTHER_SHOP: PublicShop = {
  ...SHOP,
  id: 'shop-2',
  displayName: 'Mochi & Moss',
};

export function buildVariant(
  overrides: Partial<PublicVariant> = {},
): PublicVariant {
  return {
    id: 'variant-1',
    label: '',
    availableQuantity: 10,
    hasPendingReservations: false,
    hasRestockAlert: false,
    ...overrides,
  };
}

export function buildProduct(
  overrides: Partial<PublicProduct> = {},
): PublicProduct {
  return {
    id: 'product-1',
    url: `${SHOP.url}/p/product-1`,
    title: 'Sunrise Tee',
    description: '',
    thumbnailUrl: 'thumbnail.jpg',
    images: [{ url: 'full.jpg', thumbnailUrl: 'thumbnail.jpg' }],
    variants: [buildVariant()],
    priceMinor: 2975,
    currency: 'EUR',
    includesVat: true,
    isSoldOut: false,
    shipsToCountry: true,
    minimumShippingMinor: 619,
    personalizationPrompt: null,
    purchaseLimit: null,
    editionSize: null,
    releaseAt: null,
    serverTime: '2020-01-01T12:00:00Z',
    shop: SHOP,
    isOwnShop: false,
    ...overrides,
  };
}

export function buildProductPage(product = buildProduct()): PublicProductPage {
  const { currency, includesVat, serverTime } = product;
  return {
    items: [product],
    nextCursor: null,
    currency,
    includesVat,
    serverTime,
  };
}

export function buildLine(overrides: Partial<CartLine> = {}): CartLine {
  return {
    productId: 'product-1',
    variantId: 'variant-1',
    quantity: 1,
    personalizationText: null,
    title: 'Sunrise Tee',
    variantLabel: '',
    thumbnailUrl: 'thumbnail.jpg',
    priceMinor: 2975,
    currency: 'EUR',
    ...overrides,
  };
}

/** Returns a line at EUR 10.00 of which 3 units are available. */
export function buildQuotedLine(
  overrides: Partial<QuotedLine> = {},
): QuotedLine {
  return {
    variantId: 'variant-1',
    product: {
      id: 'product-1',
      title: 'Sunrise Tee',
      variantLabel: '',
      imageUrl: 'thumbnail.jpg',
      priceMinor: 1000,
      lineTotalMinor: 1000,
    },
    availableQuantity: 3,
    limitMessage: 'Only 3 left',
    problem: null,
    ...overrides,
  };
}

export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    currency: 'EUR',
    lines: [buildQuotedLine()],
    cartTotalMinor: 1000,
    pricesIncludeVat: true,
    problem: null,
    parcels: [],
    totals: null,
    discount: null,
    discountError: null,
    paymentMethods: [],
    sellerName: 'Fanfold GmbH',
    returnWindowDays: 14,
    ...overrides,
  };
}
