import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, sizes, spacing, useTheme } from '../../theme';
import { Column } from './Layout';

const PULSE_DURATION_MS = 800;
const LIST_BLOCK_HEIGHTS = [84, 84, 84, 84, 84];

/** Pulsing blocks in place of content that is loading. */
export function Skeleton({
  blockHeights = LIST_BLOCK_HEIGHTS,
}: {
  blockHeights?: number[];
}) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.container, pulseStyle]}
    >
      {blockHeights.map((height, index) => (
        <Column
          key={index}
          style={[styles.block, { height, backgroundColor: colors.surface }]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.card },
  container: {
    flexShrink: 1,
    gap: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.sm,
  },
});
