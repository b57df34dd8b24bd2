import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {MONTHS_PER_YEAR} from '../../domain/dates';
import {ChartAxisLabels, MAX_AXIS_FONT_SCALE} from './ChartAxisLabels';
import {calculateChartLayout, CHART_HEIGHT} from './chartLayout';
import {ChartMarker} from './ChartMarker';
import {ChartPlot} from './ChartPlot';
import {HorizontalDragArea} from './HorizontalDragArea';
import type {ChartSelection} from './useChartSelection';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
/** On a longer chart, a screen reader steps by years instead of months. */
const MAX_POINTS_FOR_MONTHLY_STEPS = 25;

interface LineChartProps {
  /** Pounds, one amount per month from `selection.firstMonthIndex`. At least two. */
  amounts: readonly number[];
  /** A dashed second line over the same months. */
  secondaryAmounts?: readonly number[];
  selection: ChartSelection;
  /** Describes the whole chart to a screen reader. */
  summary: string;
  /** Describes the amounts at the marker to a screen reader. */
  selectedAmountsText: string;
}

export function LineChart({
  amounts,
  secondaryAmounts,
  selection,
  summary,
  selectedAmountsText,
}: LineChartProps): ReactElement {
  const {haptics} = useServices();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_AXIS_FONT_SCALE);
  const [width, setWidth] = useState(0);
  const {firstMonthIndex, pointIndex} = selection;
  const pointCount = amounts.length;
  const layout = useMemo(
    () =>
      calculateChartLayout({
        amounts: [...amounts, ...(secondaryAmounts ?? [])],
        firstMonthIndex,
        pointCount,
        width,
        fontScale,
      }),
    [amounts, secondaryAmounts, firstMonthIndex, pointCount, width, fontScale],
  );

  function moveMarker(requestedIndex: number): void {
    const nextIndex = Math.min(Math.max(Math.round(requestedIndex), 0), pointCount - 1);
    if (nextIndex !== pointIndex) {
      haptics.trigger('selection');
      selection.selectPoint(nextIndex);
    }
  }

  function stepMarker({nativeEvent}: AccessibilityActionEvent): void {
    const step = pointCount > MAX_POINTS_FOR_MONTHLY_STEPS ? MONTHS_PER_YEAR : 1;
    moveMarker(pointIndex + (nativeEvent.actionName === 'increment' ? step : -step));
  }

  return (
    <View
      accessible
      // iOS gives the adjustable trait to this role, and not to role="slider".
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepMarker}
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={pointCount - 1}
      aria-valuenow={pointIndex}
      aria-valuetext={`${selection.dateLabel}: ${selectedAmountsText}`}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}>
      {width > 0 && (
        <HorizontalDragArea onPoint={x => moveMarker(layout.xScale.invert(x))}>
          <ChartPlot layout={layout} amounts={amounts} secondaryAmounts={secondaryAmounts} />
          <ChartAxisLabels layout={layout} />
          <ChartMarker
            layout={layout}
            pointIndex={pointIndex}
            amount={amounts[pointIndex] ?? 0}
            secondaryAmount={secondaryAmounts?.[pointIndex]}
            hasGuideLine={!selection.isToday}
          />
        </HorizontalDragArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {height: CHART_HEIGHT},
});
