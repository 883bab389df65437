import { View } from 'react-native';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsSocketConnected } from '../../hooks/useIsSocketConnected';
import { Badge } from '../common';

/** Renders nothing while offline, which the screen's banner already says. */
export function LiveBadge() {
  const isOffline = useIsOffline();
  const isSocketConnected = useIsSocketConnected();
  if (isOffline) {
    return null;
  }
  return isSocketConnected ? (
    <View accessible aria-label="Live updates are on">
      <Badge label="● Live" tone="success" />
    </View>
  ) : (
    <Badge label="Connecting" tone="neutral" />
  );
}
