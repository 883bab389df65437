/** The fields have the names of SaveProductRequest, so that the server's errors map to them. */
import { z } from 'zod/v3';

import { constraints } from '../../data/api/generated/constraints';
import type {
  Currency,
  ProductStatus,
  SaveProductRequest,
  Tier,
} from '../../data/api/generated/types';
import {
  type AmountParseResult,
  formatAmountInput,
  formatMoney,
  parseAmountMinor,
} from '../money';
import type { EditableProduct } from '../products';
import {
  allowBlank,
  createIntegerSchema,
  createTextSchema,
} from './fieldSchemas';
import {
  createStoredImage,
  type FormImage,
  UPLOAD_FAILED_MESSAGE,
  UPLOAD_PENDING_MESSAGE,
} from './formImages';

const limits = constraints.SaveProductRequest;

export const MAX_IMAGE_COUNT = limits.imageIds.maxItems;
export const MAX_VARIANT_COUNT = limits.variants.maxItems;

const tariffCodeSchema = z
  .string()
  .transform(text => text.normalize('NFKC').replace(/[\s.-]/g, ''))
  .pipe(
    z.string().regex(/^\d{6,10}$/, 'Enter a tariff code of 6 to 10 digits.'),
  );

const variantSchema = z.object({
  // useFieldArray reserves `id`.
  variantId: z.string().nullable(),
  label: createTextSchema(constraints.VariantInput.label),
  stock: allowBlank(createIntegerSchema(constraints.VariantInput.stock)),
  loadedStock: z.number().nullable(),
  fulfillmentStock: z.number(),
});

const fieldsSchema = z.object({
  status: z.custom<ProductStatus>(),
  imageIds: z.custom<FormImage[]>(),
  title: createTextSchema(limits.title),
  description: createTextSchema(limits.description),
  priceMinor: z.string(),
  currency: z.custom<Currency>(),
  tier: z.custom<Tier>(),
  variants: z.array(variantSchema),
  weightGrams: allowBlank(createIntegerSchema(limits.weightGrams)),
  isSoldInternationally: z.boolean(),
  tariffCode: allowBlank(tariffCodeSchema),
  originCountry: z.string().nullable(),
  personalizationPrompt: allowBlank(
    createTextSchema(limits.personalizationPrompt),
  ),
  releaseAt: z.string().nullable(),
  purchaseLimit: allowBlank(createIntegerSchema(limits.purchaseLimit)),
  editionSize: allowBlank(createIntegerSchema(limits.editionSize)),
});

export type ProductFormValues = z.input<typeof fieldsSchema>;
type VariantFormValues = z.input<typeof variantSchema>;
type ParsedFields = z.output<typeof fieldsSchema>;

/** Maps a field's path to its message, or to false if the field is valid. */
type MessageByPath = Record<string, string | false>;

export const productFormSchema = z
  .custom<ProductFormValues>()
  .transform(clearBasicOnlyFields)
  .pipe(fieldsSchema.superRefine(checkFields).transform(buildSaveRequest));

/** Parses the price input, in which blank means 0. */
export function parsePriceText(
  text: string,
  currency: Currency,
): AmountParseResult {
  const result = parseAmountMinor(text.trim() || '0', currency);
  const { maximum } = limits.priceMinor;
  return result.isValid && result.amountMinor > maximum
    ? {
        isValid: false,
        message: `Enter ${formatMoney(maximum, currency)} or less.`,
      }
    : result;
}

/** The editor hides these fields for Premium, but keeps their text for a switch back to Basic. */
function clearBasicOnlyFields(values: ProductFormValues): ProductFormValues {
  if (values.tier === 'basic') {
    return values;
  }
  return {
    ...values,
    variants: values.variants.map(variant => ({ ...variant, stock: '' })),
    personalizationPrompt: '',
    editionSize: '',
  };
}

function checkFields(fields: ParsedFields, context: z.RefinementCtx): void {
  const errors = [
    ...Object.entries(findDraftErrors(fields)),
    ...Object.entries(
      fields.status === 'published' ? findPublishingErrors(fields) : {},
    ),
  ];
  for (const [path, message] of errors) {
    if (message) {
      context.addIssue({ code: 'custom', path: path.split('.'), message });
    }
  }
}

function findDraftErrors(fields: ParsedFields): MessageByPath {
  const price = parsePriceText(fields.priceMinor, fields.currency);
  return {
    imageIds:
      fields.imageIds.some(image => image.status === 'uploading') &&
      UPLOAD_PENDING_MESSAGE,
    priceMinor: !price.isValid && price.message,
  };
}

function findPublishingErrors(fields: ParsedFields): MessageByPath {
  const { imageIds: images, isSoldInternationally } = fields;
  const price = parsePriceText(fields.priceMinor, fields.currency);
  const stockErrors = fields.variants.map(({ stock }, index) => [
    `variants.${index}.stock`,
    fields.tier === 'basic' && stock === null && 'Enter the stock.',
  ]);
  return {
    imageIds:
      images.length === 0
        ? 'Add at least one photo.'
        : images.some(image => image.status === 'failed') &&
          UPLOAD_FAILED_MESSAGE,
    priceMinor:
      price.isValid && price.amountMinor === 0 && 'Enter a price above 0.',
    weightGrams:
      !fields.weightGrams && 'Enter the weight, which sets the shipping price.',
    tariffCode:
      isSoldInternationally &&
      fields.tariffCode === null &&
      'Choose a customs category to sell internationally.',
    originCountry:
      isSoldInternationally &&
      fields.originCountry === null &&
      'Choose where it was made to sell internationally.',
    ...Object.fromEntries(stockErrors),
  };
}

function buildSaveRequest(fields: ParsedFields): SaveProductRequest {
  const price = parsePriceText(fields.priceMinor, fields.currency);
  return {
    ...fields,
    imageIds: fields.imageIds.flatMap(image =>
      image.status === 'uploaded' ? [image.id] : [],
    ),
    priceMinor: price.isValid ? price.amountMinor : z.NEVER,
    weightGrams: fields.weightGrams ?? 0,
    variants: fields.variants.map(
      ({ variantId, label, stock, loadedStock }) => ({
        id: variantId,
        label,
        stock,
        loadedStock,
      }),
    ),
  };
}

export function createBlankVariant(label = ''): VariantFormValues {
  return {
    variantId: null,
    label,
    stock: '',
    loadedStock: null,
    fulfillmentStock: 0,
  };
}

export function createBlankProductValues(
  currency: Currency,
): ProductFormValues {
  return {
    status: 'draft',
    imageIds: [],
    title: '',
    description: '',
    priceMinor: '',
    currency,
    tier: 'basic',
    variants: [createBlankVariant()],
    weightGrams: '',
    isSoldInternationally: true,
    tariffCode: '',
    originCountry: null,
    personalizationPrompt: '',
    releaseAt: null,
    purchaseLimit: '',
    editionSize: '',
  };
}

export function createProductValues(
  product: EditableProduct,
): ProductFormValues {
  const { priceMinor, currency, weightGrams } = product;
  return {
    status: product.status,
    imageIds: product.images.map(createStoredImage),
    title: product.title,
    description: product.description,
    priceMinor: priceMinor > 0 ? formatAmountInput(priceMinor, currency) : '',
    currency,
    tier: product.tier,
    variants: product.variants.map(variant => ({
      variantId: variant.id,
      label: variant.label,
      stock: String(variant.stock),
      loadedStock: variant.stock,
      fulfillmentStock: variant.fulfillmentStock,
    })),
    weightGrams: weightGrams > 0 ? String(weightGrams) : '',
    isSoldInternationally: product.isSoldInternationally,
    tariffCode: product.tariffCode ?? '',
    originCountry: product.originCountry,
    personalizationPrompt: product.personalizationPrompt ?? '',
    releaseAt: product.releaseAt,
    purchaseLimit: String(product.purchaseLimit ?? ''),
    editionSize: String(product.editionSize ?? ''),
  };
}
