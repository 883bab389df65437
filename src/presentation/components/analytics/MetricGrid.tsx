import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ShopStats } from '../../../data/api/generated/types';
import {
  buildPeriodMetrics,
  type PeriodMetric,
} from '../../../domain/periodMetrics';
import { spacing } from '../../theme';
import { Card, Column, Row, Typography } from '../common';

// Multiplied by the font scale, so that the grid has one column when its text is large.
const MIN_TILE_WIDTH = 136;

const COLOR_BY_DIRECTION = {
  up: 'success',
  down: 'error',
  none: 'textSecondary',
} as const;

export function MetricGrid({ stats }: { stats: ShopStats }) {
  return (
    <Column gap="sm">
      <Typography variant="caption" color="textSecondary">
        Compared with the {stats.dailySales.length} days before
      </Typography>
      <Row wrap align="stretch" gap="sm">
        {buildPeriodMetrics(stats).map(metric => (
          <MetricTile key={metric.label} {...metric} />
        ))}
      </Row>
    </Column>
  );
}

function MetricTile({ label, value, previousValue, change }: PeriodMetric) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      <Column
        accessible
        aria-label={`${label}: ${value}, previously ${previousValue}`}
      >
        <Typography variant="caption" color="textSecondary">
          {label}
        </Typography>
        <Typography variant="heading" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Typography>
        <Row wrap style={styles.comparison}>
          {change && (
            <Typography
              variant="captionStrong"
              color={COLOR_BY_DIRECTION[change.direction]}
            >
              {change.text}
            </Typography>
          )}
          <Typography variant="caption" color="textSecondary">
            vs {previousValue}
          </Typography>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  comparison: { columnGap: spacing.xs },
  tile: { flexGrow: 1, padding: spacing.md },
});
