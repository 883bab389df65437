import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Currency, DailySales } from '../../../data/api/generated/types';
import {
  describeDailySales,
  describeSalesChart,
  findDayIndex,
} from '../../../domain/salesChart';
import { PLOT_HEIGHT, SalesPlot } from './SalesPlot';

// A vertical drag of this distance scrolls the screen, and a horizontal one selects days.
const DRAG_THRESHOLD = 8;

interface DaySelectorProps {
  dailySales: DailySales[];
  currency: Currency;
  /** -1 if no day is selected. */
  selectedIndex: number;
  /** An index outside `dailySales` clears the selection. */
  onSelect(index: number): void;
}

/** The plot, on which a tap, a drag or a screen reader's swipe selects a day. */
export function DaySelector({
  dailySales,
  currency,
  selectedIndex,
  onSelect,
}: DaySelectorProps) {
  const [width, setWidth] = useState(0);
  const selectedDay = dailySales[selectedIndex];
  const previousIndex = (selectedDay ? selectedIndex : dailySales.length) - 1;

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onSelect(findDayIndex(x, width, dailySales.length)));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => {
      const index = findDayIndex(x, width, dailySales.length);
      onSelect(index === selectedIndex ? -1 : index);
    });

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        accessible
        role="slider"
        aria-label={describeSalesChart(dailySales, currency)}
        aria-valuetext={
          selectedDay && describeDailySales(selectedDay, currency)
        }
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onSelect(
            actionName === 'increment' ? selectedIndex + 1 : previousIndex,
          )
        }
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.plot}
      >
        <SalesPlot
          dailySales={dailySales}
          width={width}
          selectedIndex={selectedIndex}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
});
