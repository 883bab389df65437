import { onlineManager } from '@tanstack/react-query';

import { FakeConnectivity } from '../../../tests/support/fakeDeviceServices';
import { ConnectionMonitor } from './ConnectionMonitor';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startMonitor(checkServerHealth = () => Promise.resolve()) {
  const connectivity = new FakeConnectivity();
  const monitor = new ConnectionMonitor(connectivity, checkServerHealth);
  monitor.startMonitoring();
  return { connectivity, monitor };
}

it('goes offline when the device disconnects', () => {
  const { connectivity } = startMonitor();

  connectivity.setConnected(false);

  expect(onlineManager.isOnline()).toBe(false);
});

it('stays offline while health checks fail', async () => {
  const { monitor } = startMonitor(() => Promise.reject(new Error('timeout')));

  monitor.reportServerUnreachable();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(onlineManager.isOnline()).toBe(false);
});

it('goes online again when a health check succeeds', async () => {
  const { monitor } = startMonitor();

  monitor.reportServerUnreachable();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(onlineManager.isOnline()).toBe(true);
});
