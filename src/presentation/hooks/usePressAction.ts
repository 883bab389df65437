import type { PressableProps } from 'react-native';

import { useAsyncAction } from './useAsyncAction';
import { useIsOffline } from './useIsOffline';

export interface PressActionProps {
  /** If it returns a promise, the control shows progress, ignores presses, and shows a failure. */
  onPress(): unknown;
  disabled?: boolean;
  /** Shows progress for work that `onPress` did not start. */
  isLoading?: boolean;
  /** Disables the control while offline. */
  requiresConnection?: boolean;
}

export function usePressAction({
  onPress,
  disabled = false,
  isLoading = false,
  requiresConnection = false,
}: PressActionProps): {
  isBusy: boolean;
  touchableProps: Pick<PressableProps, 'aria-busy' | 'disabled' | 'onPress'>;
} {
  const isOffline = useIsOffline();
  const { isRunning, runAction } = useAsyncAction();
  const isBusy = isLoading || isRunning;
  return {
    isBusy,
    touchableProps: {
      'aria-busy': isBusy,
      disabled: disabled || (requiresConnection && isOffline),
      onPress: isBusy ? undefined : () => void runAction(onPress),
    },
  };
}
