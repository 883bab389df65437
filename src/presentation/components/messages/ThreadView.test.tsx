import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  type Handlers,
} from '../../../../tests/support/FakeApiServer';
import {
  buildMessage,
  createThreadHandlers,
} from '../../../../tests/support/fakeThreads';
import { renderComponent } from '../../../../tests/support/renderComponent';
import type {
  SendMessageRequest,
  ThreadMessage,
} from '../../../data/api/generated/types';
import { PERSISTED_QUERY_OPTIONS } from '../../../data/cache/queryOptions';
import { getMessageSubject } from '../../../domain/threads';
import {
  selectDraft,
  selectPendingMessages,
} from '../../redux/unsentMessagesSlice';
import { ThreadView } from './ThreadView';

const SEND_ROUTE = 'POST /threads/thread-1/messages';
const FAILING_SEND = { [SEND_ROUTE]: () => buildErrorResponse(503) };
const PENDING_SEND_HANDLERS: Handlers = {
  [SEND_ROUTE]: () => new Promise(() => {}),
};

function renderThreadView(handlers?: Handlers) {
  const subject = getMessageSubject({ orderId: 'order-1', orderNumber: 1046 });
  return renderComponent(<ThreadView threadId="thread-1" subject={subject} />, {
    role: 'creator',
    handlers: { ...createThreadHandlers([]), ...handlers },
  });
}

async function renderWithSentMessage(handlers: Handlers) {
  const result = await renderThreadView(handlers);
  await result.user.fillField('Your message', 'Hello');
  await result.user.pressButton('Send');
  return result;
}

/** Stores the sent message, and responds with `status`. */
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

function findSentMessage() {
  return screen.findByRole('button', { name: /^You · Hello · \d\d:\d\d$/ });
}

describe('sending', () => {
  it('shows the message before the server responds', async () => {
    await renderWithSentMessage(PENDING_SEND_HANDLERS);

    expect(
      screen.getByRole('button', { name: 'You · Hello · Sending…' }),
    ).toBeOnTheScreen();
  });

  it('shows a confirmed message once', async () => {
    await renderWithSentMessage(createStoringHandlers(200));
    await findSentMessage();

    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  it('shows a stored message once when its response is lost', async () => {
    await renderWithSentMessage(createStoringHandlers(504));
    await findSentMessage();

    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  it('retries with the same clientMessageId', async () => {
    const { user, server } = await renderWithSentMessage(FAILING_SEND);

    await user.pressButton('Send again');

    await waitFor(() => expect(server.getRequests(SEND_ROUTE)).toHaveLength(2));
    const [firstRequest, secondRequest] = server.getRequests(SEND_ROUTE);
    expect(secondRequest?.body).toEqual(firstRequest?.body);
  });

  it('attaches the subject to the first message only', async () => {
    const { user, server } = await renderWithSentMessage(FAILING_SEND);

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
    const { user } = await renderThreadView();

    await user.pressButton('Your order ships soon.');

    expect(screen.getByLabelText('Your message')).toHaveDisplayValue(
      'Your order ships soon.',
    );
  });

  it.each([
    ['blank', ' \n'],
    ['too long', 'a'.repeat(1001)],
  ])('disables Send when the text is %s', async (_description, text) => {
    const { user } = await renderThreadView();

    await user.fillField('Your message', text);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('has no input when the thread accepts no messages', async () => {
    await renderThreadView(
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
  it('does not store a draft on the device', async () => {
    const { user, device } = await renderThreadView();

    await user.fillField('Your message', 'Privatweg 3');

    expect(device.readStoredText()).not.toContain('Privatweg');
  });

  it('does not store a queued message on the device', async () => {
    const { user, device, runtime } = await renderWithSentMessage(
      PENDING_SEND_HANDLERS,
    );
    await user.fillField('Your message', 'Privatweg 3');

    await user.pressButton('Send');

    // The cache is written with a delay. A later query shows when that has happened.
    await runtime.queryClient.prefetchQuery({
      ...PERSISTED_QUERY_OPTIONS,
      queryKey: ['laterQuery'],
      queryFn: () => null,
    });
    await waitFor(() =>
      expect(device.readStoredText()).toContain('laterQuery'),
    );
    expect(device.readStoredText()).not.toContain('Privatweg');
  });

  it('deletes a failed message from its menu', async () => {
    const { user } = await renderWithSentMessage(FAILING_SEND);

    await user.pressButton('You · Hello · Not sent');
    await user.pressButton('Delete message');

    expect(await screen.findByText('Say hello to Erika')).toBeOnTheScreen();
  });

  it('removes a pending message once the history contains it', async () => {
    const { runtime } = await renderWithSentMessage(createStoringHandlers(504));

    await findSentMessage();

    await waitFor(() =>
      expect(
        selectPendingMessages(runtime.store.getState(), 'thread-1'),
      ).toEqual([]),
    );
  });

  it('removes a draft when signing out', async () => {
    const { user, runtime } = await renderThreadView();
    await user.fillField('Your message', 'Hello');

    await act(() => runtime.clearSession());

    expect(selectDraft(runtime.store.getState(), 'thread-1')).toBe('');
  });
});

describe('history', () => {
  it('marks the newest received message as read', async () => {
    const { server } = await renderThreadView(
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
    await renderThreadView({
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
