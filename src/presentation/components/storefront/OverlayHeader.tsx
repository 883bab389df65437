import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useTheme } from '../../theme';
import { BackButton, Row, Typography } from '../common';

const FADE_DURATION_MS = 150;
const SCRIM_ALPHA_HEX = '80';

export function useOverlayHeaderHeight(): number {
  return useSafeAreaInsets().top + sizes.touchTarget + spacing.md;
}

interface OverlayHeaderProps {
  title: string;
  /** Shows a background and the title, for when the image has scrolled out of view. */
  isOpaque: boolean;
  children: ReactNode;
}

/** Round buttons over the image at the top of a screen. */
export function OverlayHeader({
  title,
  isOpaque,
  children,
}: OverlayHeaderProps) {
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top;
  const height = useOverlayHeaderHeight();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));

  return (
    <Row gap="sm" style={[styles.header, { height, paddingTop }]}>
      <StatusBarScrim height={paddingTop} />
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.background,
          { backgroundColor: colors.background, borderColor: colors.border },
          fadeStyle,
        ]}
      />
      <BackButton variant="floating" />
      <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
        <Typography variant="heading" numberOfLines={1}>
          {title}
        </Typography>
      </Animated.View>
      {children}
    </Row>
  );
}

/** A fade from the background color, which keeps the status bar legible on any image. */
function StatusBarScrim({ height }: { height: number }) {
  const { colors } = useTheme();
  const boxShadow = `0 0 ${height}px ${height}px ${colors.background}${SCRIM_ALPHA_HEX}`;
  return <View style={[styles.scrim, { boxShadow }]} />;
}

const styles = StyleSheet.create({
  background: { borderBottomWidth: 1 },
  header: {
    left: 0,
    paddingHorizontal: sizes.screenMargin,
    position: 'absolute',
    right: 0,
    top: 0,
    zIndex: 1,
  },
  scrim: { height: 1, left: 0, position: 'absolute', right: 0, top: -1 },
  title: { flex: 1 },
});
