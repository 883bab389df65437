import path from 'node:path';

import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const RELAYOUT_DELAY_MS = 350;

// The last variant is the default, so the page continues as it started.
const VARIANTS = [
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;

/** Waits until the screen has loaded, and saves it in light and dark at both widths. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await expect(
    page.getByRole('progressbar', { name: 'Loading', exact: true }),
  ).toHaveCount(0);
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(RELAYOUT_DELAY_MS);
    await page.screenshot({
      path: path.join(
        OUTPUT_DIRECTORY,
        `${colorScheme}-${width}`,
        `${name}.png`,
      ),
    });
  }
}
