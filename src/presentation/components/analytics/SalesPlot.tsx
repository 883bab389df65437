import Svg, {
  Circle,
  G,
  Line,
  Polygon,
  Polyline,
  Rect,
} from 'react-native-svg';

import type { DailySales } from '../../../data/api/generated/types';
import { calculateChartPoints } from '../../../domain/salesChart';
import { useTheme } from '../../theme';

const GRID_HEIGHT = 96;
// Half the height of an axis label, which centers each label on its grid line.
const VERTICAL_PADDING = 8;
const GRID_LINE_OFFSETS = [0, GRID_HEIGHT / 2, GRID_HEIGHT];
const BAR_WIDTH_RATIO = 0.45;

export const PLOT_HEIGHT = GRID_HEIGHT + 2 * VERTICAL_PADDING;

interface SalesPlotProps {
  dailySales: DailySales[];
  width: number;
  /** -1 if no day is selected. */
  selectedIndex: number;
}

/** Draws revenue as a line and orders as bars. */
export function SalesPlot({
  dailySales,
  width,
  selectedIndex,
}: SalesPlotProps) {
  const { colors } = useTheme();
  const points = calculateChartPoints(dailySales, {
    width,
    height: GRID_HEIGHT,
  });
  const selectedPoint = points[selectedIndex];
  const columnWidth = width / points.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const areaPoints = `${columnWidth / 2},${GRID_HEIGHT} ${linePoints} ${width - columnWidth / 2},${GRID_HEIGHT}`;

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <G transform={`translate(0 ${VERTICAL_PADDING})`}>
        {GRID_LINE_OFFSETS.map(y => (
          <Line
            key={y}
            x1={0}
            x2={width}
            y1={y}
            y2={y}
            stroke={colors.border}
          />
        ))}
        <Polygon points={areaPoints} fill={colors.primary} fillOpacity={0.08} />
        {points.map(({ x, barHeight }, index) => (
          <Rect
            key={index}
            x={x - barWidth / 2}
            y={GRID_HEIGHT - barHeight}
            width={barWidth}
            height={barHeight}
            rx={2}
            fill={colors.chartSecondary}
          />
        ))}
        <Polyline
          points={linePoints}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.25}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {selectedPoint && (
          <G transform={`translate(${selectedPoint.x} 0)`}>
            <Line
              y2={GRID_HEIGHT}
              stroke={colors.textSecondary}
              strokeDasharray="3 3"
            />
            <Circle cy={selectedPoint.y} r={4} fill={colors.primary} />
          </G>
        )}
      </G>
    </Svg>
  );
}
