import { buildMessage } from '../../tests/support/fakeThreads';
import {
  buildMessageListItems,
  formatLastMessageTime,
  getMessageLengthError,
} from './messages';

const PENDING_MESSAGE = {
  clientMessageId: 'client-1',
  text: 'Hello',
  sentAt: '2027-01-08T11:00',
};

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T12:00') }));
afterEach(() => jest.useRealTimers());

describe('buildMessageListItems', () => {
  it('labels the first message of each local day', () => {
    const messages = [
      buildMessage(4, { sentAt: '2027-01-08T09:00' }),
      buildMessage(3, { sentAt: '2027-01-08T00:01' }),
      buildMessage(2, { sentAt: '2027-01-07T23:59' }),
      buildMessage(1, { sentAt: '2026-12-31T10:00' }),
    ];

    const items = buildMessageListItems(messages, []);

    expect(items.map(item => item.dayLabel)).toEqual([
      null,
      'Today',
      'Yesterday',
      '31 Dec 2026',
    ]);
  });

  it('lists a pending message as the newest', () => {
    const items = buildMessageListItems([buildMessage(1)], [PENDING_MESSAGE]);

    expect(items.map(item => item.key)).toEqual(['client-1', 'message-1']);
  });

  it('omits a pending message that the history contains', () => {
    const storedMessage = buildMessage(1, { clientMessageId: 'client-1' });

    const items = buildMessageListItems([storedMessage], [PENDING_MESSAGE]);

    expect(items.map(item => item.message)).toEqual([storedMessage]);
  });
});

describe('formatLastMessageTime', () => {
  it.each([
    ['2027-01-08T09:12', '09:12'],
    ['2027-01-07T09:12', 'Yesterday'],
  ])('formats %s as "%s"', (timestamp, expectedText) => {
    expect(formatLastMessageTime(timestamp)).toBe(expectedText);
  });
});

describe('getMessageLengthError', () => {
  it('counts an emoji as one character', () => {
    expect(getMessageLengthError('🎸'.repeat(1000))).toBeUndefined();
  });

  it('names the excess over 1,000 characters', () => {
    expect(getMessageLengthError('a'.repeat(1001))).toBe(
      'This message is 1 character too long.',
    );
  });
});
