import {
  type BrowserContext,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';

import type { TestAccount } from '../accounts';
import { createMemoryStorage, createMemoryTokenStore } from '../memoryStorage';
import { storeSession } from '../storedSession';
import { getServerUrls } from '../testServer';

// Chromium logs each error response, and libraries use props that react-native-web deprecates.
// The bottom sheet's web build warns about its FlatList.
const THIRD_PARTY_MESSAGE =
  /^Failed to load resource|^WebSocket connection to|props\.pointerEvents is deprecated|"shadow\*" style props|^could not find scrollable ref/;

/** Opens the app on a new device at `path`, signed in if `account` is given. */
export type OpenApp = (options?: {
  account?: TestAccount;
  path?: string;
}) => Promise<Page>;

async function buildLocalStorage(account: TestAccount | undefined) {
  const items = new Map([['dev.apiUrl', getServerUrls().apiUrl]]);
  if (account) {
    await storeSession(
      {
        tokenStore: createMemoryTokenStore(),
        keyValueStorage: createMemoryStorage(items),
      },
      account.tokens,
      account.role,
    );
    items.set('dev.tokens', JSON.stringify(account.tokens));
  }
  return [...items].map(([name, value]) => ({ name, value }));
}

/** Playwright's `test` with `openApp`. A test fails if the app logs an error or a warning. */
export const test = baseTest.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser, baseURL }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const loggedProblems: string[] = [];

    await provideFixture(async ({ account, path = '/' } = {}) => {
      const origins = [
        { origin: baseURL!, localStorage: await buildLocalStorage(account) },
      ];
      const context = await browser.newContext({
        storageState: { cookies: [], origins },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => loggedProblems.push(error.message));
      page.on('console', message => {
        if (
          ['error', 'warning'].includes(message.type()) &&
          !THIRD_PARTY_MESSAGE.test(message.text())
        ) {
          loggedProblems.push(message.text());
        }
      });
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', {
        insets: { top: 47, bottom: 24 },
      });
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(loggedProblems).toEqual([]);
  },
});

export { expect };
