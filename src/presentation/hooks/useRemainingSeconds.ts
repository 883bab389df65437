import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the seconds until `deadlineMs` on the device's clock, and re-renders until it is 0. */
export function useRemainingSeconds(deadlineMs: number): number {
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)),
  );
}
