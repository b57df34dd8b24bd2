import {area, curveMonotoneX, line} from 'd3-shape';
import {memo, useId, type ReactElement} from 'react';
import Svg, {Defs, Line, LinearGradient, Path, Stop} from 'react-native-svg';
import {useAppTheme} from '../../hooks/useAppTheme';
import {CHART_HEIGHT, PLOT_BOTTOM, type ChartLayout} from './chartLayout';
import {SeriesPath} from './SeriesPath';

interface ChartPlotProps {
  layout: ChartLayout;
  amounts: readonly number[];
  secondaryAmounts?: readonly number[];
}

/** The grid, area and lines. Memoised, so that moving the marker does not rebuild the paths. */
export const ChartPlot = memo(function ChartPlot({
  layout,
  amounts,
  secondaryAmounts,
}: ChartPlotProps): ReactElement {
  const {colors} = useAppTheme();
  const gradientId = useId();
  const {xScale, yScale, plotLeft, amountTicks} = layout;
  const getX = (_amount: number, index: number): number => xScale(index);
  const getY = (amount: number): number => yScale(amount);
  const zeroY = yScale(0);
  const createLinePath = line(getX, getY).curve(curveMonotoneX);
  const createAreaPath = area(getX, Math.min(zeroY, PLOT_BOTTOM), getY).curve(curveMonotoneX);

  return (
    <Svg width="100%" height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.28} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {amountTicks.map(({label, position}) => (
        <Line
          key={label}
          x1={plotLeft}
          x2="100%"
          y1={position}
          y2={position}
          stroke={position === zeroY && zeroY < PLOT_BOTTOM ? colors.neutral : colors.border}
        />
      ))}
      <Path d={createAreaPath(amounts) ?? ''} fill={`url(#${gradientId})`} />
      {secondaryAmounts && (
        <SeriesPath kind="secondary" path={createLinePath(secondaryAmounts) ?? ''} />
      )}
      <SeriesPath kind="primary" path={createLinePath(amounts) ?? ''} />
    </Svg>
  );
});
