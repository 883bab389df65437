import { formatElapsedTime } from './dates';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T15:00:00') }));
afterEach(() => jest.useRealTimers());

it.each([
  ['2027-01-08T15:00:20', 'Just now'],
  ['2027-01-08T14:56:00', '4 min ago'],
  ['2027-01-08T11:30:00', '3 h ago'],
  ['2027-01-07T23:00:00', 'Yesterday'],
  ['2027-01-05T09:12:00', '5 Jan'],
  ['2026-12-24T09:12:00', '24 Dec 2026'],
])('formats %s as %p', (timestamp, expected) => {
  expect(formatElapsedTime(timestamp)).toBe(expected);
});
