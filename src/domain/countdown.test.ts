import {
  addClockOffset,
  convertToDeviceTimeMs,
  formatCountdown,
} from './countdown';

afterEach(() => jest.useRealTimers());

it.each([
  [59, '59 s'],
  [60, '1 min 0 s'],
  [3_599, '59 min 59 s'],
  [11_520, '3 h 12 min'],
  [187_200, '2 d 4 h'],
])('formats %d seconds as "%s"', (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});

it('converts a server time for a device whose clock is an hour fast', () => {
  jest.useFakeTimers({ now: new Date('2027-01-01T13:00:00Z') });
  const { clockOffsetMs } = addClockOffset({
    serverTime: '2027-01-01T12:00:00Z',
  });

  const deviceTimeMs = convertToDeviceTimeMs(
    '2027-01-01T12:30:00Z',
    clockOffsetMs,
  );

  expect(new Date(deviceTimeMs)).toEqual(new Date('2027-01-01T13:30:00Z'));
});
