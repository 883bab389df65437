import { useCallback, useRef, useState } from 'react';

import { reportError } from '../../data/api/ApiError';
import { useToast } from '../components/common/Toast';

interface AsyncAction {
  isRunning: boolean;
  runAction(action: () => unknown): Promise<void>;
}

/** Runs one action at a time. If the action returns a promise, tracks it and shows its failure. */
export function useAsyncAction(): AsyncAction {
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);

  const runAction = useCallback(
    async (action: () => unknown) => {
      const result = isRunningRef.current ? undefined : action();
      if (!(result instanceof Promise)) {
        return;
      }
      isRunningRef.current = true;
      setIsRunning(true);
      await result.catch((error: unknown) => showToast(reportError(error)));
      isRunningRef.current = false;
      setIsRunning(false);
    },
    [showToast],
  );

  return { isRunning, runAction };
}
