import { InvalidationThrottle } from './InvalidationThrottle';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createThrottle({ refetchDurationMs = 0 } = {}) {
  const refetchedResources: string[] = [];
  const throttle = new InvalidationThrottle(resource => {
    refetchedResources.push(resource);
    return new Promise(resolve => setTimeout(resolve, refetchDurationMs));
  });
  return { throttle, refetchedResources };
}

it('refetches without delay after the first invalidation', () => {
  const { throttle, refetchedResources } = createThrottle();

  throttle.invalidateResource('stats');

  expect(refetchedResources).toEqual(['stats']);
});

it('merges the rest of a burst of 200 invalidations into one refetch', async () => {
  const { throttle, refetchedResources } = createThrottle();

  for (let index = 0; index < 200; index++) {
    throttle.invalidateResource('stats');
    await jest.advanceTimersByTimeAsync(2);
  }
  await jest.runAllTimersAsync();

  expect(refetchedResources).toEqual(['stats', 'stats']);
});

it('refetches without delay again after a burst has ended', async () => {
  const { throttle, refetchedResources } = createThrottle();
  throttle.invalidateResource('stats');
  await jest.runAllTimersAsync();

  throttle.invalidateResource('stats');

  expect(refetchedResources).toEqual(['stats', 'stats']);
});

it('starts no refetch while the previous one is running', async () => {
  const { throttle, refetchedResources } = createThrottle({
    refetchDurationMs: 3_000,
  });

  throttle.invalidateResource('stats');
  throttle.invalidateResource('stats');
  await jest.advanceTimersByTimeAsync(2_999);

  expect(refetchedResources).toEqual(['stats']);
});

it('does not delay one resource for another', () => {
  const { throttle, refetchedResources } = createThrottle();

  throttle.invalidateResource('stats');
  throttle.invalidateResource('threads');

  expect(refetchedResources).toEqual(['stats', 'threads']);
});
