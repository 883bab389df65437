import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../theme';

const SEGMENTS = [
  { angle: -52, opacity: 0.55 },
  { angle: -26, opacity: 0.78 },
  { angle: 0, opacity: 1 },
  { angle: 26, opacity: 0.78 },
  { angle: 52, opacity: 0.55 },
];

export function Logo({ width }: { width: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * 2) / 3}
        viewBox="35 100 330 220"
        fill={colors.onGradient}
      >
        {SEGMENTS.map(({ angle, opacity }) => (
          <Path
            key={angle}
            d="M200 300 165 122q35-22 70 0z"
            opacity={opacity}
            transform={`rotate(${angle} 200 300)`}
          />
        ))}
        <Circle cx={200} cy={300} r={15} />
      </Svg>
    </View>
  );
}
