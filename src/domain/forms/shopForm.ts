/** The fields have the names of SaveShopRequest, so that the server's errors map to them. */
import { z } from 'zod/v3';

import { constraints } from '../../data/api/generated/constraints';
import type {
  CreatorShop,
  Currency,
  ShopLayout,
  SocialLinkType,
} from '../../data/api/generated/types';
import type { Region } from '../regions';
import { addressSchema, createBlankAddress } from './addressForm';
import { createTextSchema } from './fieldSchemas';
import {
  createStoredImage,
  type FormImage,
  UPLOAD_FAILED_MESSAGE,
  UPLOAD_PENDING_MESSAGE,
} from './formImages';

const limits = constraints.SaveShopRequest;
const MIN_SLUG_LENGTH = 3;
const MAX_SLUG_LENGTH = 30;

// Latin letters that Unicode does not decompose into a base letter and an accent.
const ASCII_BY_LETTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

export const ACCENT_COLORS = [
  { value: '#3324F0', label: 'Indigo' },
  { value: '#7C3AED', label: 'Violet' },
  { value: '#C026D3', label: 'Magenta' },
  { value: '#DB2777', label: 'Pink' },
  { value: '#DC2626', label: 'Red' },
  { value: '#C2410C', label: 'Rust' },
  { value: '#F59E0B', label: 'Amber' },
  { value: '#FDE68A', label: 'Butter' },
  { value: '#A3E635', label: 'Lime' },
  { value: '#15803D', label: 'Green' },
  { value: '#0D9488', label: 'Teal' },
  { value: '#38BDF8', label: 'Sky' },
  { value: '#FBCFE8', label: 'Blush' },
  { value: '#475569', label: 'Slate' },
] as const;

const slugSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9-]*$/, 'Use only the letters a to z, digits and hyphens.')
  .pipe(
    createTextSchema({
      minLength: MIN_SLUG_LENGTH,
      maxLength: MAX_SLUG_LENGTH,
    }),
  );

const imageIdSchema = z
  .custom<FormImage | null>()
  .refine(image => image?.status !== 'uploading', UPLOAD_PENDING_MESSAGE)
  .refine(image => image?.status !== 'failed', UPLOAD_FAILED_MESSAGE)
  .transform(image => (image?.status === 'uploaded' ? image.id : null));

export const shopFormSchema = z.object({
  avatarImageId: imageIdSchema,
  bannerImageId: imageIdSchema,
  accentColor: z.string(),
  displayName: createTextSchema(limits.displayName),
  slug: slugSchema,
  shouldKeepPreviousLink: z.boolean(),
  bio: createTextSchema(limits.bio),
  layout: z.custom<ShopLayout>(),
  defaultCurrency: z.custom<Currency>(),
  socialLinks: z.array(
    z.object({
      type: z.custom<SocialLinkType>(),
      url: createTextSchema(constraints.SocialLinkInput.url),
    }),
  ),
  returnAddress: addressSchema,
  timeZone: z.string(),
});

export type ShopFormValues = z.input<typeof shopFormSchema>;

/** Returns "run-with-me" for "Run With Me", and "" for a name without Latin letters or digits. */
export function suggestSlug(displayName: string): string {
  const slug = displayName
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .replace(/[^a-z0-9]/g, character => ASCII_BY_LETTER[character] ?? ' ')
    .trim()
    .replace(/ +/g, '-');
  if (slug.length <= MAX_SLUG_LENGTH) {
    return slug;
  }
  const hyphenIndex = slug.lastIndexOf('-', MAX_SLUG_LENGTH);
  return slug.slice(
    0,
    hyphenIndex >= MIN_SLUG_LENGTH ? hyphenIndex : MAX_SLUG_LENGTH,
  );
}

export function createBlankShopValues(
  region: Region,
  timeZone: string,
): ShopFormValues {
  return {
    avatarImageId: null,
    bannerImageId: null,
    accentColor: ACCENT_COLORS[0].value,
    displayName: '',
    slug: '',
    shouldKeepPreviousLink: true,
    bio: '',
    layout: 'grid',
    defaultCurrency: region.currency,
    socialLinks: [],
    returnAddress: createBlankAddress(region.country),
    timeZone,
  };
}

export function createShopValues(shop: CreatorShop): ShopFormValues {
  return {
    avatarImageId: shop.avatar && createStoredImage(shop.avatar),
    bannerImageId: shop.banner && createStoredImage(shop.banner),
    accentColor: shop.accentColor,
    displayName: shop.displayName,
    slug: shop.slug,
    shouldKeepPreviousLink: true,
    bio: shop.bio,
    layout: shop.layout,
    defaultCurrency: shop.defaultCurrency,
    socialLinks: shop.socialLinks,
    returnAddress: shop.returnAddress,
    timeZone: shop.timeZone,
  };
}
