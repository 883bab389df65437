import { act, screen } from '@testing-library/react-native';
import { type ComponentType, Profiler } from 'react';

import {
  buildMessage,
  createThreadHandlers,
} from '../../../../tests/support/fakeThreads';
import { renderComponent } from '../../../../tests/support/renderComponent';
import type { ThreadSummary } from '../../../data/api/generated/types';
import { invalidateResources } from '../../../data/cache/queryClient';
import { CreatorThreadsScreen } from '../../screens/messages/CreatorThreadsScreen';
import * as avatarModule from './CounterpartAvatar';
import * as bodyModule from './MessageBody';
import * as composerModule from './MessageComposer';
import * as menuModule from './ThreadMenu';
import { ThreadView } from './ThreadView';

const renderedIds = new Set<string>();

function wrapInProfiler<Props extends object>(
  Component: ComponentType<Props>,
  getId: (props: Props) => string,
) {
  return function ProfiledComponent(props: Props) {
    return (
      <Profiler id={getId(props)} onRender={id => renderedIds.add(id)}>
        <Component {...props} />
      </Profiler>
    );
  };
}

beforeAll(() => {
  const Body = wrapInProfiler(bodyModule.MessageBody, ({ text }) => text);
  const Composer = wrapInProfiler(
    composerModule.MessageComposer,
    () => 'composer',
  );
  const Menu = wrapInProfiler(menuModule.ThreadMenu, () => 'header');
  // Each ThreadRow renders one CounterpartAvatar, which is not memoized.
  const Avatar = wrapInProfiler(
    avatarModule.CounterpartAvatar,
    ({ counterpart }) => counterpart.displayName,
  );
  jest.spyOn(bodyModule, 'MessageBody').mockImplementation(Body);
  jest.spyOn(composerModule, 'MessageComposer').mockImplementation(Composer);
  jest.spyOn(menuModule, 'ThreadMenu').mockImplementation(Menu);
  jest.spyOn(avatarModule, 'CounterpartAvatar').mockImplementation(Avatar);
});

async function renderThreadView() {
  const messages = [3, 2, 1].map(number => buildMessage(number));
  const result = await renderComponent(<ThreadView threadId="thread-1" />, {
    role: 'creator',
    handlers: createThreadHandlers(messages),
  });
  await screen.findByText('Message 1');
  renderedIds.clear();
  return { ...result, messages };
}

function buildThreadSummary(fanName: string, text: string): ThreadSummary {
  return {
    id: `thread-${fanName}`,
    counterpart: { type: 'fan', displayName: fanName },
    lastMessageText: text,
    lastMessageAt: '2026-01-08T10:00:00Z',
    isLastMessageOwn: false,
    unreadCount: 1,
  };
}

it('renders only the new message when one arrives', async () => {
  const { runtime, messages } = await renderThreadView();

  messages.unshift(buildMessage(4));
  await act(() => invalidateResources(runtime.queryClient, ['threads']));
  await screen.findByText('Message 4');

  expect([...renderedIds]).toEqual(['Message 4']);
});

it('renders only the composer while the user types', async () => {
  const { user } = await renderThreadView();

  await user.type(screen.getByLabelText('Your message'), 'Hi');

  expect([...renderedIds]).toEqual(['composer']);
});

it("renders only the sender's row when a message reorders the thread list", async () => {
  const unchangedThread = buildThreadSummary('Ana', 'Thanks');
  let items = [unchangedThread, buildThreadSummary('Ben', 'Hello')];
  const { runtime } = await renderComponent(<CreatorThreadsScreen />, {
    role: 'creator',
    handlers: { 'GET /threads': () => ({ body: { items, nextCursor: null } }) },
  });
  await screen.findByText('Hello');
  renderedIds.clear();

  items = [buildThreadSummary('Ben', 'Any news?'), unchangedThread];
  await act(() => invalidateResources(runtime.queryClient, ['threads']));
  await screen.findByText('Any news?');

  expect([...renderedIds]).toEqual(['Ben']);
});
