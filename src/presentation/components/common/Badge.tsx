import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import {
  MAX_COMPACT_FONT_SCALE,
  radii,
  spacing,
  type Tone,
  tones,
  useTheme,
} from '../../theme';
import { Typography } from './Typography';

const MAX_SHOWN_COUNT = 99;

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Typography variant="captionStrong" color={foreground}>
        {label}
      </Typography>
    </View>
  );
}

/** Renders nothing for a count of 0. */
export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}) {
  const { colors } = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.count, { backgroundColor: colors.primary }, style]}>
      <Typography
        variant="micro"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.pill,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  count: {
    alignItems: 'center',
    borderRadius: radii.pill,
    justifyContent: 'center',
    minHeight: 18,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
  },
});
