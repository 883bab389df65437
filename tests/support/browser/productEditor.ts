/** The creator's steps in the Product Editor. */
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { SAMPLE_IMAGE } from '../sampleImage';
import { chooseSearchedOption, fillField, pressButton } from './actions';

/** Returns a phone's photo if SAMPLE_DATA_DIR is set, and a small PNG otherwise. */
function getSampleImage() {
  const sampleDataDirectory = process.env.SAMPLE_DATA_DIR;
  return sampleDataDirectory
    ? path.join(sampleDataDirectory, 'images/phone-gps.jpg')
    : {
        name: SAMPLE_IMAGE.fileName,
        mimeType: SAMPLE_IMAGE.mimeType,
        buffer: Buffer.from(SAMPLE_IMAGE.uri.split(',')[1]!, 'base64'),
      };
}

export async function addImage(
  page: Page,
  image = getSampleImage(),
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photos');
  await (await fileChooser).setFiles(image);
}

/** Fills in all that publishing requires, for 5 units at 20.00 before VAT. */
export async function fillProduct(page: Page, title: string): Promise<void> {
  await addImage(page);
  await fillField(page, 'Title', title);
  await fillField(page, 'Price', '20,00');
  await fillField(page, 'Stock', '5');
  await fillField(page, 'Weight in grams', '300');
  await pressButton(page, /^Customs category/);
  await chooseSearchedOption(page, 'Vinyl record');
  await pressButton(page, /^Made in/);
  await chooseSearchedOption(page, 'Portugal');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}
