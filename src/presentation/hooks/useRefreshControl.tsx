import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../theme';
import { useAsyncAction } from './useAsyncAction';
import { useIsOffline } from './useIsOffline';

/** Returns the pull-to-refresh control. It spins for a pull, and not for a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const { isRunning, runAction } = useAsyncAction();
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRunning && !isOffline}
        onRefresh={() => void runAction(onRefresh)}
        tintColor={colors.primaryText}
        colors={[colors.primaryText]}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
