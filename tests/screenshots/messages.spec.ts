import { signInAccount } from '../support/accounts';
import {
  expectText,
  fillField,
  pressButton,
  pressTab,
} from '../support/browser/actions';
import { test } from '../support/browser/fixtures';
import {
  createCreator,
  createPaidOrder,
  createProduct,
} from '../support/testData';
import { createFanThread, createMessage } from '../support/threads';
import { captureScreen } from './captureScreen';

async function createThreadWithMessages() {
  const creator = await createCreator();
  const product = await createProduct(creator, {
    title: 'Harbor Tee 🌊 in heavy organic cotton, signed tour edition',
  });
  const { fan, threadId } = await createFanThread(
    creator.shop.slug,
    'Erika 🎸 von und zu Mustermann-Hohenstein',
  );
  const order = await createPaidOrder(fan, product);
  await createMessage(fan, threadId, {
    text: 'Hi! Does this one run small? I usually wear an M.',
    productId: product.id,
  });
  await createMessage(creator, threadId, { text: 'True to size, go for M 👍' });
  await createMessage(fan, threadId, { text: 'Done!', orderId: order.id });
  return { creator, fan, path: `/open/threads/${threadId}` };
}

test('thread lists', async ({ openApp }) => {
  for (const role of ['creator', 'fan'] as const) {
    const page = await openApp({
      account: await signInAccount(role, `${role}@example.com`),
    });
    await pressTab(page, 'Messages');
    await captureScreen(page, `messages-${role}`);
  }
});

test('thread list without threads', async ({ openApp }) => {
  const page = await openApp({ account: await signInAccount('fan') });
  await pressTab(page, 'Messages');
  await captureScreen(page, 'messages-empty');

  await page.route('**/threads?*', route => route.fulfill({ status: 500 }));
  await pressButton(page, 'Unread');
  await captureScreen(page, 'messages-error');

  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await expectText(page, "You're all caught up");
  await captureScreen(page, 'messages-no-unread');
});

test("creator's thread", async ({ openApp }) => {
  const { creator, path } = await createThreadWithMessages();
  const page = await openApp({ account: creator, path });
  await expectText(page, 'Done!');
  await captureScreen(page, 'thread-creator');

  await pressButton(page, /^Hi! Does/);
  await captureScreen(page, 'thread-message-menu');
  await pressButton(page, 'Close');

  await pressButton(page, 'Conversation options');
  await captureScreen(page, 'thread-menu');
  await pressButton(page, "This fan's orders");
  await captureScreen(page, 'thread-orders');
  await pressButton(page, 'Back');

  await pressButton(page, 'Conversation options');
  await pressButton(page, 'Block');
  await captureScreen(page, 'thread-block');
  await pressButton(page, 'Yes, block');
  await expectText(page, 'You blocked');
  await captureScreen(page, 'thread-blocked');
});

test("fan's thread", async ({ openApp }) => {
  const { fan, path } = await createThreadWithMessages();
  const page = await openApp({ account: fan, path });
  await fillField(page, 'Your message', 'One more thing. '.repeat(64));
  await captureScreen(page, 'thread-too-long');

  await page.route('**/messages', route => route.fulfill({ status: 500 }));
  await fillField(page, 'Your message', 'Could you sign it for Mia?');
  await pressButton(page, 'Send');
  await expectText(page, 'Send again');
  await captureScreen(page, 'thread-not-sent');
});

test('thread without messages', async ({ openApp }) => {
  const creator = await createCreator({ accentColor: '#FFF3B0' });
  const product = await createProduct(creator);
  const page = await openApp({
    account: await signInAccount('fan'),
    path: `/s/${creator.shop.slug}/p/${product.id}`,
  });
  await pressButton(page, 'Message Harbor Lights');
  await expectText(page, 'Say hello');
  await captureScreen(page, 'thread-empty');
});
