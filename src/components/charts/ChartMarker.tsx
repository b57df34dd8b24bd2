import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, Line} from 'react-native-svg';
import {useAppTheme} from '../../hooks/useAppTheme';
import {CHART_HEIGHT, PLOT_BOTTOM, PLOT_TOP, type ChartLayout} from './chartLayout';
import {SERIES_COLORS} from './SeriesPath';

interface ChartMarkerProps {
  layout: ChartLayout;
  pointIndex: number;
  amount: number;
  secondaryAmount?: number;
  hasGuideLine: boolean;
}

export function ChartMarker({
  layout,
  pointIndex,
  amount,
  secondaryAmount,
  hasGuideLine,
}: ChartMarkerProps): ReactElement {
  const {colors} = useAppTheme();
  const x = layout.xScale(pointIndex);
  return (
    <Svg width="100%" height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
      {hasGuideLine && (
        <Line
          x1={x}
          x2={x}
          y1={PLOT_TOP}
          y2={PLOT_BOTTOM}
          stroke={colors.textSecondary}
          strokeDasharray="2 3"
        />
      )}
      {secondaryAmount !== undefined && (
        <Circle
          cx={x}
          cy={layout.yScale(secondaryAmount)}
          r={4}
          fill={colors[SERIES_COLORS.secondary]}
        />
      )}
      <Circle
        cx={x}
        cy={layout.yScale(amount)}
        r={5}
        fill={colors.surface}
        stroke={colors[SERIES_COLORS.primary]}
        strokeWidth={3}
      />
    </Svg>
  );
}
