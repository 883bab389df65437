import { useSyncExternalStore } from 'react';

import { useRuntime } from '../runtime/RuntimeContext';

export function useIsSocketConnected(): boolean {
  const { socketConnection } = useRuntime();
  return useSyncExternalStore(
    socketConnection.subscribeToState,
    () => socketConnection.isConnected,
  );
}
