import { randomUUID } from 'node:crypto';

import { screen, waitFor, within } from '@testing-library/react-native';

import { fetchMessages } from '../../src/data/api/threads';
import { signInAccount, waitForEmail } from '../support/accounts';
import { renderApp } from '../support/renderApp';
import {
  createCreator,
  createPaidOrder,
  createProduct,
} from '../support/testData';
import { createFanThread, createMessage } from '../support/threads';

async function createThread(shopName = 'Harbor Lights') {
  const creator = await createCreator({ displayName: shopName });
  const { fan, threadId } = await createFanThread(creator.shop.slug, 'Erika');
  return { creator, fan, threadId, linkPath: `open/threads/${threadId}` };
}

it("counts unread messages on the creator's tab", async () => {
  const { creator, fan, threadId } = await createThread();
  await createMessage(fan, threadId, { text: 'Hello' });
  await createMessage(fan, threadId, { text: 'Are you there?' });

  await renderApp({ account: creator });

  const tab = await screen.findByRole('tab', { name: /Messages/ });
  expect(await within(tab).findByText('2')).toBeOnTheScreen();
});

it('marks a thread as read when it is opened from the unread filter', async () => {
  const { creator, fan, threadId } = await createThread();
  await createMessage(fan, threadId, { text: 'Hello' });
  const { user } = await renderApp({ account: creator });

  await user.pressTab(/Messages/);
  await user.pressButton('Unread 1');
  await user.pressButton(/^Erika · 1 unread/);
  await screen.findByRole('button', { name: /^Hello/ });
  await user.pressButton('Back');

  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});

it('attaches the order to a message that starts from it', async () => {
  const { creator, fan, threadId } = await createThread();
  const order = await createPaidOrder(fan, await createProduct(creator));
  const { user } = await renderApp({
    account: fan,
    linkPath: `open/orders/${order.id}`,
  });

  await user.pressButton('Message Harbor Lights');
  await user.fillField('Your message', 'Any news?');
  await user.pressButton('Send');

  await waitFor(async () =>
    expect(await fetchMessages(creator.api, threadId, null)).toMatchObject({
      items: [{ text: 'Any news?', order: { id: order.id } }],
    }),
  );
});

it("shows the fan's order in the creator's thread", async () => {
  const { creator, fan, linkPath } = await createThread();
  await createPaidOrder(fan, await createProduct(creator, { title: 'Tee' }));

  await renderApp({ account: creator, linkPath });

  expect(await screen.findByText(/^#\d+ · Tee$/)).toBeOnTheScreen();
});

it('refuses messages from a fan whom the creator has blocked', async () => {
  const { creator, fan, threadId, linkPath } = await createThread();
  const { user } = await renderApp({ account: creator, linkPath });

  await user.pressButton('Conversation options');
  await user.pressButton('Block');
  await user.pressButton('Yes, block');
  await screen.findByText(/^You blocked Erika/);

  await expect(
    createMessage(fan, threadId, { text: 'Hello' }),
  ).rejects.toMatchObject({ status: 403 });
});

it('emails the creator why a reported message led to a suspension', async () => {
  // All tests share one report queue.
  const shopName = `Shop ${randomUUID().slice(0, 8)}`;
  const { creator, fan, threadId, linkPath } = await createThread(shopName);
  await createMessage(creator, threadId, { text: 'Pay me directly' });
  const { user: fanUser } = await renderApp({ account: fan, linkPath });
  await fanUser.pressButton(/^Pay me directly/);
  await fanUser.pressButton('Report message');
  await fanUser.pressButton(/^What's wrong/);
  await fanUser.chooseOption('Scam or fraud');
  await fanUser.pressButton('Send report');
  await screen.findByText(/Our team will review your report/);
  await screen.unmountAsync();

  const { user } = await renderApp({ account: await signInAccount('staff') });
  await user.pressTab(/Reports/);
  await user.pressButton(new RegExp(`Message from ${shopName}`));
  await user.pressButton('Suspend shop');
  await user.fillField('Reason', 'You asked a fan to pay outside Fanfold.');
  await user.pressButton('Yes, suspend it');

  const email = await waitForEmail(creator.email, /suspended/);
  expect(email.text).toContain('You asked a fan to pay outside Fanfold.');
});
