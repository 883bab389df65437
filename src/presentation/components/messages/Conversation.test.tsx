import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  type Handlers,
} from '../../../../tests/support/FakeApiServer';
import type { FakeDeviceServices } from '../../../../tests/support/fakeDeviceServices';
import {
  buildMessage,
  createThreadHandlers,
} from '../../../../tests/support/fakeThreads';
import { renderComponent } from '../../../../tests/support/renderComponent';
import type {
  SendMessageRequest,
  ThreadMessage,
} from '../../../data/api/generated/types';
import { getMessageSubject } from '../../../domain/threads';
import { Conversation } from './Conversation';

const SEND_ROUTE = 'POST /threads/thread-1/messages';
const FAILING_SEND = { [SEND_ROUTE]: () => buildErrorResponse(503) };

function renderConversation(handlers?: Handlers, device?: FakeDeviceServices) {
  const subject = getMessageSubject({ orderId: 'order-1', orderNumber: 1046 });
  return renderComponent(
    <Conversation threadId="thread-1" subject={subject} />,
    {
      role: 'creator',
      device,
      handlers: { ...createThreadHandlers([]), ...handlers },
    },
  );
}

async function renderAndSendHello(handlers: Handlers) {
  const result = await renderConversation(handlers);
  await result.user.fillField('Your message', 'Hello');
  await result.user.pressButton('Send');
  return result;
}

/** Stores the sent message, and answers with `status`. */
function createStoringHandlers(status: number): Handlers {
  const messages: ThreadMessage[] = [];
  return {
    ...createThreadHandlers(messages),
    [SEND_ROUTE]: ({ body }) => {
      // FakeApiServer types every request body as unknown.
      const { text, clientMessageId } = body as SendMessageRequest;
      messages.push(buildMessage(1, { text, clientMessageId, isOwn: true }));
      return { status, body: messages[0] };
    },
  };
}

function findSentHello() {
  return screen.findByRole('button', { name: /^You · Hello · \d\d:\d\d$/ });
}

describe('sending', () => {
  it('shows the message before the server answers', async () => {
    await renderAndSendHello({ [SEND_ROUTE]: () => new Promise(() => {}) });

    expect(
      screen.getByRole('button', { name: 'You · Hello · Sending…' }),
    ).toBeOnTheScreen();
  });

  it('shows a confirmed message once', async () => {
    await renderAndSendHello(createStoringHandlers(200));
    await findSentHello();

    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  it('shows a stored message once when its response is lost', async () => {
    await renderAndSendHello(createStoringHandlers(504));
    await findSentHello();

    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  it('retries with the same clientMessageId', async () => {
    const { user, server } = await renderAndSendHello(FAILING_SEND);

    await user.pressButton('Send again');

    await waitFor(() => expect(server.getRequests(SEND_ROUTE)).toHaveLength(2));
    const [firstRequest, secondRequest] = server.getRequests(SEND_ROUTE);
    expect(secondRequest?.body).toEqual(firstRequest?.body);
  });

  it('attaches the subject to the first message only', async () => {
    const { user, server } = await renderAndSendHello(FAILING_SEND);

    await user.fillField('Your message', 'Thanks');
    await user.pressButton('Send');

    await waitFor(() =>
      expect(server.getRequests(SEND_ROUTE).map(({ body }) => body)).toEqual([
        {
          clientMessageId: expect.any(String),
          text: 'Hello',
          orderId: 'order-1',
        },
        { clientMessageId: expect.any(String), text: 'Thanks' },
      ]),
    );
  });

  it('fills the input with a quick reply', async () => {
    const { user } = await renderConversation();

    await user.pressButton('Your order ships soon.');

    expect(screen.getByLabelText('Your message')).toHaveDisplayValue(
      'Your order ships soon.',
    );
  });

  it.each([
    ['blank', ' \n'],
    ['too long', 'a'.repeat(1001)],
  ])('disables Send when the text is %s', async (_description, text) => {
    const { user } = await renderConversation();

    await user.fillField('Your message', text);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('has no input when the thread accepts no messages', async () => {
    await renderConversation(
      createThreadHandlers([], {
        canSend: false,
        sendRestriction: 'unavailable',
      }),
    );
    await screen.findByText("You can't send messages in this conversation.");

    expect(screen.queryByLabelText('Your message')).toBeNull();
  });
});

describe('unsent text', () => {
  it('restores a draft after a restart', async () => {
    const { user, device } = await renderConversation();
    await user.fillField('Your message', 'Hel');
    await screen.unmountAsync();

    await renderConversation({}, device);

    expect(await screen.findByDisplayValue('Hel')).toBeOnTheScreen();
  });

  it('restores a failed message after a restart', async () => {
    const { device } = await renderAndSendHello(FAILING_SEND);
    await screen.findByText('Not sent');
    await screen.unmountAsync();

    await renderConversation({}, device);

    expect(
      await screen.findByRole('button', { name: 'You · Hello · Not sent' }),
    ).toBeOnTheScreen();
  });

  it('deletes a failed message from its menu', async () => {
    const { user } = await renderAndSendHello(FAILING_SEND);

    await user.pressButton('You · Hello · Not sent');
    await user.pressButton('Delete message');

    expect(await screen.findByText('Say hello to Erika')).toBeOnTheScreen();
  });

  it('removes a message from the device once the history contains it', async () => {
    const { device } = await renderAndSendHello(createStoringHandlers(504));
    await findSentHello();

    await waitFor(() =>
      expect([...device.storedItems.values()].join()).not.toContain('Hello'),
    );
  });

  it('removes a draft from the device when signing out', async () => {
    const { user, device, runtime } = await renderConversation();
    await user.fillField('Your message', 'Hello');

    await act(() => runtime.clearSession());

    expect([...device.storedItems.values()].join()).not.toContain('Hello');
  });
});

describe('history', () => {
  it('marks the newest received message as read', async () => {
    const { server } = await renderConversation(
      createThreadHandlers([
        buildMessage(9, { isOwn: true }),
        buildMessage(7),
        buildMessage(6),
      ]),
    );

    await waitFor(() =>
      expect(server.getRequests('POST /threads/thread-1/read')).toMatchObject([
        { body: { sequenceNumber: 7 } },
      ]),
    );
  });

  it('loads older messages at the end of the list', async () => {
    await renderConversation({
      'GET /threads/thread-1/messages': ({ query }) => ({
        body: query.cursor
          ? { items: [buildMessage(1)], nextCursor: null }
          : { items: [buildMessage(2)], nextCursor: 'cursor-1' },
      }),
    });

    fireEvent(await screen.findByText('Message 2'), 'endReached');

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });
});
