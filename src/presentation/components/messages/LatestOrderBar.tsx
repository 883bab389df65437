import { StyleSheet, View } from 'react-native';

import { useThread, useThreadOrders } from '../../hooks/threads';
import { sizes, spacing, useTheme } from '../../theme';
import { ThreadOrderRow } from './ThreadOrderRow';

/** The fan's latest order at the shop, if there is one. */
export function LatestOrderBar({ threadId }: { threadId: string }) {
  const { colors } = useTheme();
  const role = useThread(threadId).data?.role;
  const order = useThreadOrders(threadId).data?.pages[0]?.items[0];

  if (!role || !order) {
    return null;
  }
  return (
    <View style={[styles.bar, { borderColor: colors.border }]}>
      <ThreadOrderRow order={order} role={role} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderBottomWidth: 1,
    paddingBottom: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
  },
});
