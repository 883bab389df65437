import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import {
  type ColorName,
  radii,
  sizes,
  type Tone,
  tones,
  useTheme,
} from '../../theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({
  icon: Glyph,
  color = 'text',
  size = sizes.icon,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'primary',
  size = sizes.touchTarget,
}: IconCircleProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} color={foreground} size={Math.round(size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    borderRadius: radii.pill,
    justifyContent: 'center',
  },
});
