import { SAMPLE_IMAGE } from '../../../tests/support/sampleImage';
import { createPickedImage, type FormImage } from './formImages';
import {
  createBlankProductValues,
  createBlankVariant,
  productFormSchema,
  type ProductFormValues,
} from './productForm';

const UPLOADED_IMAGE: FormImage = {
  key: 'a',
  previewUrl: '',
  status: 'uploaded',
  id: 'image-1',
};
const FAILED_IMAGE: FormImage = {
  key: 'b',
  previewUrl: '',
  status: 'failed',
  file: SAMPLE_IMAGE,
  errorMessage: '',
};
const DRAFT = { ...createBlankProductValues('EUR'), title: 'Tee' };
const PUBLISHABLE: ProductFormValues = {
  ...DRAFT,
  status: 'published',
  imageIds: [UPLOADED_IMAGE],
  priceMinor: '20',
  variants: [{ ...createBlankVariant(), stock: '5' }],
  weightGrams: '180',
  tariffCode: '610910',
  originCountry: 'PT',
};

function parseProduct(overrides: Partial<ProductFormValues>) {
  return productFormSchema.parse({ ...PUBLISHABLE, ...overrides });
}

function listInvalidPaths(overrides: Partial<ProductFormValues>) {
  const { error } = productFormSchema.safeParse({
    ...PUBLISHABLE,
    ...overrides,
  });
  return error?.issues.map(issue => issue.path.join('.')) ?? [];
}

it('sends null for the unset fields of a draft that has only a title', () => {
  expect(parseProduct(DRAFT)).toMatchObject({
    tariffCode: null,
    originCountry: null,
    personalizationPrompt: null,
    releaseAt: null,
    purchaseLimit: null,
    editionSize: null,
  });
});

it('flags every missing field at once when publishing', () => {
  expect(
    listInvalidPaths({ ...DRAFT, title: '', status: 'published' }),
  ).toEqual([
    'title',
    'imageIds',
    'priceMinor',
    'weightGrams',
    'tariffCode',
    'originCountry',
    'variants.0.stock',
  ]);
});

it('publishes a domestic product without customs data', () => {
  expect(
    listInvalidPaths({
      isSoldInternationally: false,
      tariffCode: '',
      originCountry: null,
    }),
  ).toEqual([]);
});

it.each([
  ['12,34', 'EUR', 1234],
  ['3200', 'JPY', 3200],
] as const)('parses the price %p in %s', (priceMinor, currency, expected) => {
  expect(parseProduct({ priceMinor, currency }).priceMinor).toBe(expected);
});

it.each(['free', '1000000.01'])(
  'rejects the price %p in a draft',
  priceMinor => {
    expect(listInvalidPaths({ status: 'draft', priceMinor })).toEqual([
      'priceMinor',
    ]);
  },
);

it('removes the separators of a tariff code', () => {
  expect(parseProduct({ tariffCode: '6109.10 00' }).tariffCode).toBe(
    '61091000',
  );
});

it.each(['61091', '61091000001'])('rejects the tariff code %p', tariffCode => {
  expect(listInvalidPaths({ tariffCode })).toEqual(['tariffCode']);
});

it('does not publish with a failed upload', () => {
  expect(
    listInvalidPaths({ imageIds: [UPLOADED_IMAGE, FAILED_IMAGE] }),
  ).toEqual(['imageIds']);
});

it('saves a draft without its failed upload', () => {
  const request = parseProduct({
    status: 'draft',
    imageIds: [UPLOADED_IMAGE, FAILED_IMAGE],
  });

  expect(request.imageIds).toEqual(['image-1']);
});

it.each(['draft', 'published'] as const)(
  'does not save as %s during an upload',
  status => {
    const imageIds = [UPLOADED_IMAGE, createPickedImage(SAMPLE_IMAGE)];

    expect(listInvalidPaths({ status, imageIds })).toEqual(['imageIds']);
  },
);

it('ignores the Basic-only fields of a Premium product', () => {
  const request = parseProduct({
    tier: 'premium',
    personalizationPrompt: 'For whom?',
    editionSize: 'invalid',
  });

  expect(request).toMatchObject({
    personalizationPrompt: null,
    editionSize: null,
    variants: [{ stock: null }],
  });
});
