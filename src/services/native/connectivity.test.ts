import { createConnectivity } from './connectivity';

function createFakeNetInfo(isConnected: boolean | null) {
  return {
    configure: jest.fn(),
    addEventListener: jest
      .fn()
      .mockImplementation(listener => listener({ isConnected })),
  };
}

it('disables the reachability probe', () => {
  const netInfo = createFakeNetInfo(true);

  createConnectivity(netInfo);

  expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();

  createConnectivity(createFakeNetInfo(isConnected)).subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
