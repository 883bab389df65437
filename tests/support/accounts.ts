/** Accounts and emails on the real test server. */
import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { blobFileSystem } from '../../dev/fakes/blobFileSystem';
import { ApiClient } from '../../src/data/api/ApiClient';
import type {
  Account,
  Role,
  SignInResponse,
  TokenPair,
} from '../../src/data/api/generated/types';
import { createMemoryTokenStore } from './memoryStorage';
import { getServerUrls } from './testServer';
import { waitUntil } from './waitUntil';

export interface TestAccount extends Account {
  role: Role;
  tokens: TokenPair;
  api: ApiClient;
}

interface ReceivedEmail {
  subject: string;
  text: string;
}

export function generateEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in without a code, creating the account if needed. `api` acts as that account. */
export async function signInAccount(
  role: Role,
  email = generateEmail(),
): Promise<TestAccount> {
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

export function signInSeededAccount(role: Role): Promise<TestAccount> {
  return signInAccount(role, `${role}@example.com`);
}

/** Waits for the newest email to `recipient` whose subject matches. */
export function waitForEmail(
  recipient: string,
  subjectPattern: RegExp,
): Promise<ReceivedEmail> {
  return waitUntil(async () => {
    const { data } = await axios.get<ReceivedEmail[]>(
      `${getServerUrls().inboxUrl}/emails`,
      { params: { recipient } },
    );
    return data.reverse().find(email => subjectPattern.test(email.subject));
  });
}

export async function readEmailedCode(recipient: string): Promise<string> {
  const email = await waitForEmail(recipient, /^\d{6} /);
  return email.subject.slice(0, 6);
}
