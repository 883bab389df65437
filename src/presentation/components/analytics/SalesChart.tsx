import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Currency, DailySales } from '../../../data/api/generated/types';
import { formatMoney, formatRoundedMoney } from '../../../domain/money';
import {
  buildDateLabels,
  calculateAxisMaximumMinor,
  formatChartDay,
} from '../../../domain/salesChart';
import { pluralizeCount } from '../../../domain/text';
import {
  type ColorName,
  MAX_COMPACT_FONT_SCALE,
  radii,
  useTheme,
} from '../../theme';
import { Card, Column, Row, Typography } from '../common';
import { DaySelector } from './DaySelector';
import { PLOT_HEIGHT } from './SalesPlot';

interface SalesChartProps {
  dailySales: DailySales[];
  currency: Currency;
}

/** Revenue and orders per day. While a day is selected, its figures replace the title and legend. */
export function SalesChart({ dailySales, currency }: SalesChartProps) {
  // A date, because the index of a day changes at midnight and with the period.
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedIndex = dailySales.findIndex(day => day.date === selectedDate);
  const selectedDay = dailySales[selectedIndex];
  const axisMaximumMinor = calculateAxisMaximumMinor(dailySales);
  const header = selectedDay
    ? {
        title: formatChartDay(selectedDay.date),
        revenue: formatMoney(selectedDay.revenueMinor, currency),
        orders: pluralizeCount(selectedDay.orderCount, 'order'),
      }
    : {
        title: `Last ${dailySales.length} days`,
        revenue: 'Revenue',
        orders: 'Orders',
      };

  return (
    <Card>
      <Row wrap justify="space-between" gap="xs">
        <Typography variant="bodyStrong" role="heading">
          {header.title}
        </Typography>
        <Row wrap gap="sm" style={styles.legend}>
          <LegendEntry color="primary" label={header.revenue} />
          <LegendEntry color="chartSecondary" label={header.orders} />
        </Row>
      </Row>
      <Row align="flex-start" gap="sm">
        <Column aria-hidden justify="space-between" style={styles.revenueAxis}>
          {[axisMaximumMinor, axisMaximumMinor / 2, 0].map(amountMinor => (
            <AxisLabel
              key={amountMinor}
              text={formatRoundedMoney(amountMinor, currency)}
            />
          ))}
        </Column>
        <Column fill>
          <DaySelector
            dailySales={dailySales}
            currency={currency}
            selectedIndex={selectedIndex}
            onSelect={index => setSelectedDate(dailySales[index]?.date)}
          />
          <Row aria-hidden justify="space-between">
            {buildDateLabels(dailySales).map(label => (
              <AxisLabel key={label} text={label} />
            ))}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

function LegendEntry({ color, label }: { color: ColorName; label: string }) {
  const { colors } = useTheme();
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Typography variant="caption" color="textSecondary">
        {label}
      </Typography>
    </Row>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <Typography
      variant="axis"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {text}
    </Typography>
  );
}

const styles = StyleSheet.create({
  legend: { flexShrink: 1 },
  revenueAxis: { height: PLOT_HEIGHT },
  swatch: { borderRadius: radii.pill, height: 6, width: 6 },
});
