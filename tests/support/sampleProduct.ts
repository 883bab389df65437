import type { CreatorProductSummary } from '../../src/data/api/generated/types';

/** A published product as its creator's list returns it. */
export const SAMPLE_CREATOR_PRODUCT: CreatorProductSummary = {
  id: 'product-1',
  url: 'https://fanfold.example/s/harbor/p/product-1',
  status: 'published',
  title: 'Harbor Tee',
  description: '',
  thumbnailUrl: 'front.jpg',
  images: [
    { id: 'front', url: 'front.jpg', thumbnailUrl: 'front.jpg' },
    { id: 'back', url: 'back.jpg', thumbnailUrl: 'back.jpg' },
  ],
  priceMinor: 2000,
  currency: 'EUR',
  tier: 'basic',
  variants: [
    {
      id: 'variant-1',
      label: '',
      stock: 5,
      fulfillmentStock: 0,
      availableStock: 5,
      isLowStock: false,
    },
  ],
  availableStock: 5,
  weightGrams: 200,
  isSoldInternationally: true,
  tariffCode: '610910',
  originCountry: 'PT',
  personalizationPrompt: null,
  releaseAt: null,
  purchaseLimit: null,
  editionSize: null,
  takedownReason: null,
  canDelete: true,
};
