/** Creates threads and messages on the real test server, through its API. */
import { randomUUID } from 'node:crypto';

import type {
  SendMessageRequest,
  ThreadMessage,
} from '../../src/data/api/generated/types';
import { openThread, sendMessage } from '../../src/data/api/threads';
import { signInAccount, type TestAccount } from './accounts';

/** Returns a new fan and the id of their empty thread with the shop. */
export async function createFanThread(
  shopSlug: string,
  displayName = 'Erika',
): Promise<{ fan: TestAccount; threadId: string }> {
  const fan = await signInAccount('fan');
  await fan.api.request('patch', '/me', { body: { displayName } });
  const thread = await openThread(fan.api, { shopSlug });
  return { fan, threadId: thread.id };
}

export function createMessage(
  sender: TestAccount,
  threadId: string,
  request: Omit<SendMessageRequest, 'clientMessageId'>,
): Promise<ThreadMessage> {
  return sendMessage(sender.api, threadId, {
    clientMessageId: randomUUID(),
    ...request,
  });
}
