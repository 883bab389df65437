/** Accounts and emails on the real test server. */
import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { blobFileSystem } from '../../dev/fakes/blobFileSystem';
import { ApiClient } from '../../src/data/api/ApiClient';
import type { Role, SignInResponse } from '../../src/data/api/generated/types';
import { createMemoryTokenStore } from './memoryStorage';
import { getServerUrls } from './testServer';
import { waitUntil } from './waitUntil';

export type TestAccount = Awaited<ReturnType<typeof signInAccount>>;

export function generateEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in without a code, creating the account if needed. `api` acts as that account. */
export async function signInAccount(role: Role, email = generateEmail()) {
  const { apiUrl, inboxUrl } = getServerUrls();
  const { data } = await axios.post<SignInResponse>(`${inboxUrl}/sign-ins`, {
    email,
    role,
  });
  const api = new ApiClient({
    apiUrl,
    tokenStore: createMemoryTokenStore(),
    fileSystem: blobFileSystem,
    onSessionExpired() {},
    onServerUnreachable() {},
  });
  await api.tokenManager.saveTokens(data.tokens);
  return { ...data.account, role, tokens: data.tokens, api };
}

/** Waits for the newest email to `recipient` whose subject matches. */
export function waitForEmail(recipient: string, subjectPattern: RegExp) {
  return waitUntil(async () => {
    const { data } = await axios.get<{ subject: string; text: string }[]>(
      `${getServerUrls().inboxUrl}/emails`,
      { params: { recipient } },
    );
    return data.reverse().find(email => subjectPattern.test(email.subject));
  });
}

export async function readEmailedCode(recipient: string) {
  const email = await waitForEmail(recipient, /^\d{6} /);
  return email.subject.slice(0, 6);
}
