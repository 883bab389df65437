/** Steps that journeys and screenshots share. Covered screens stay in the DOM, so each filters on visibility. */
import { expect, type Page } from '@playwright/test';

type Name = string | RegExp;

export function pressButton(page: Page, name: Name): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function pressTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function chooseOption(page: Page, name: Name): Promise<void> {
  return page.getByRole('radio', { name }).click();
}

export function fillField(page: Page, name: Name, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Picks from an open sheet that has a search input, and waits until the sheet has closed. */
export async function chooseSearchedOption(
  page: Page,
  name: string,
): Promise<void> {
  await fillField(page, 'Search', name);
  await chooseOption(page, name);
  await expect(page.getByRole('radio', { name })).toHaveCount(0);
}

export function expectText(page: Page, text: Name): Promise<void> {
  const uncoveredElements = page.locator(':not([aria-hidden="true"] *)');
  return expect(
    page
      .getByText(text)
      .and(uncoveredElements)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
}
