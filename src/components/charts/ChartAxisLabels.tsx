import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type StyleProp, type TextStyle} from 'react-native';
import {spacing, typography} from '../../constants/theme';
import {Caption} from '../Caption';
import {PLOT_BOTTOM, type ChartLayout} from './chartLayout';

/** Larger labels would leave the plot too narrow. The figures above the chart scale in full. */
export const MAX_AXIS_FONT_SCALE = 1.25;
const MONTH_LABEL_WIDTH = 48;

function AxisLabel({
  label,
  align,
  style,
}: {
  label: string;
  align?: 'center';
  style: StyleProp<TextStyle>;
}): ReactElement {
  return (
    <Caption
      align={align}
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      style={[styles.label, style]}>
      {label}
    </Caption>
  );
}

export const ChartAxisLabels = memo(function ChartAxisLabels({
  layout,
}: {
  layout: ChartLayout;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {layout.amountTicks.map(({label, position}) => (
        <AxisLabel
          key={label}
          label={label}
          style={{top: position - typography.caption.lineHeight / 2}}
        />
      ))}
      {layout.monthTicks.map(({label, position}) => (
        <AxisLabel
          key={position}
          label={label}
          align="center"
          style={[styles.monthLabel, {left: position - MONTH_LABEL_WIDTH / 2}]}
        />
      ))}
      <AxisLabel label={t('charts.now')} style={styles.lastLabel} />
    </>
  );
});

const styles = StyleSheet.create({
  label: {position: 'absolute', userSelect: 'none'},
  monthLabel: {top: PLOT_BOTTOM + spacing.sm, width: MONTH_LABEL_WIDTH},
  lastLabel: {top: PLOT_BOTTOM + spacing.sm, right: 0},
});
