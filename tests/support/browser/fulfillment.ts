/** Steps that change the status of a kit or an order. */
import type { Page } from '@playwright/test';

import { TRACKING } from '../testData';
import { chooseOption, fillField, pressButton } from './actions';

export async function openStaffKit(
  page: Page,
  kitNumber: number,
): Promise<void> {
  await fillField(page, 'Search by kit number or shop', `KIT-${kitNumber}`);
  await pressButton(page, new RegExp(`^#${kitNumber} `));
}

export async function submitTracking(
  page: Page,
  submitLabel: string,
): Promise<void> {
  await pressButton(page, /^Carrier:/);
  await chooseOption(page, /^DHL$/);
  await fillField(page, 'Tracking number', TRACKING.trackingNumber);
  await pressButton(page, submitLabel);
}
