import {scaleLinear, type ScaleLinear} from 'd3-scale';
import {format} from 'date-fns';
import {getFirstDateOfMonth, MONTHS_PER_YEAR, toLocalDate} from '../../domain/dates';
import {formatCompactPounds} from '../../utils/format';

export const CHART_HEIGHT = 176;
export const PLOT_TOP = 10;
export const PLOT_BOTTOM = 148;
/** Leaves room for the marker on the last point. */
const PLOT_RIGHT_INSET = 8;
const AMOUNT_TICK_COUNT = 3;
const MIN_AMOUNT_SPAN = 100;
/** Amounts that all exceed this share of their maximum would look flat on an axis from zero. */
const ZOOM_THRESHOLD = 0.7;
/** Keeps the ticks distinct in three significant digits. */
const MIN_ZOOMED_SPAN = 0.06;
const MONTH_TICK_STEPS = [1, 3, 6, 12, 24, 36, 48, 60, 120, 240];
const MAX_MONTH_TICK_STEP = 600;

// Label sizes at a font scale of 1.
const AMOUNT_CHARACTER_WIDTH = 7.5;
const AMOUNT_LABEL_GAP = 8;
const MIN_MONTH_TICK_SPACING = 40;

interface Tick {
  label: string;
  position: number;
}

export interface ChartLayout {
  plotLeft: number;
  /** Maps a point's index to x. `invert` clamps to the plot. */
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
  amountTicks: Tick[];
  /** Without the last point, which the chart labels itself. */
  monthTicks: Tick[];
}

interface ChartLayoutInput {
  /** The amounts of every series. */
  amounts: readonly number[];
  firstMonthIndex: number;
  pointCount: number;
  width: number;
  fontScale: number;
}

function getAmountDomain(amounts: readonly number[]): [number, number] {
  const lowest = Math.min(...amounts);
  const highest = Math.max(0, ...amounts);
  const isZoomed = lowest > highest * ZOOM_THRESHOLD;
  const bottom = isZoomed ? Math.min(lowest, highest * (1 - MIN_ZOOMED_SPAN)) : Math.min(0, lowest);
  return [bottom, Math.max(highest, bottom + MIN_AMOUNT_SPAN)];
}

function createMonthTicks(
  {firstMonthIndex, pointCount, fontScale}: ChartLayoutInput,
  xScale: ScaleLinear<number, number>,
): Tick[] {
  const minSpacing = MIN_MONTH_TICK_SPACING * fontScale;
  const monthWidth = xScale(1) - xScale(0);
  const step =
    MONTH_TICK_STEPS.find(months => months * monthWidth >= minSpacing) ?? MAX_MONTH_TICK_STEP;
  const firstJanuaryIndex = Math.ceil(firstMonthIndex / MONTHS_PER_YEAR) * MONTHS_PER_YEAR;

  return Array.from({length: pointCount}, (_, index) => firstMonthIndex + index)
    .filter(monthIndex => (monthIndex - firstJanuaryIndex) % step === 0)
    .map(monthIndex => ({
      label: format(
        toLocalDate(getFirstDateOfMonth(monthIndex)),
        monthIndex % MONTHS_PER_YEAR === 0 ? 'yyyy' : 'MMM',
      ),
      position: xScale(monthIndex - firstMonthIndex),
    }))
    .filter(tick => xScale(pointCount - 1) - tick.position >= minSpacing);
}

export function calculateChartLayout(input: ChartLayoutInput): ChartLayout {
  const yScale = scaleLinear(getAmountDomain(input.amounts), [PLOT_BOTTOM, PLOT_TOP]).nice(
    AMOUNT_TICK_COUNT,
  );
  const amountTicks = yScale
    .ticks(AMOUNT_TICK_COUNT)
    .map(amount => ({label: formatCompactPounds(amount), position: yScale(amount)}));

  const longestLabelLength = Math.max(...amountTicks.map(tick => tick.label.length));
  const plotLeft = longestLabelLength * AMOUNT_CHARACTER_WIDTH * input.fontScale + AMOUNT_LABEL_GAP;
  const xScale = scaleLinear(
    [0, input.pointCount - 1],
    [plotLeft, input.width - PLOT_RIGHT_INSET],
  ).clamp(true);

  return {plotLeft, xScale, yScale, amountTicks, monthTicks: createMonthTicks(input, xScale)};
}
