import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {OptionDialog} from '../../components/fields/OptionDialog';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../constants/theme';
import type {TrendMetric} from '../../domain/trend';
import {useAppTheme} from '../../hooks/useAppTheme';

const METRICS: TrendMetric[] = ['equity', 'value', 'debt'];

interface MetricPickerProps {
  metric: TrendMetric;
  onChange(metric: TrendMetric): void;
}

export function MetricPicker({metric, onChange}: MetricPickerProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const [isPicking, setIsPicking] = useState(false);
  const title = t('trends.metricPicker');
  const metricName = t(`trends.metrics.${metric}`);

  return (
    <>
      <Touchable
        aria-label={`${title}: ${metricName}`}
        onPress={() => setIsPicking(true)}
        style={styles.button}>
        <View style={[styles.pill, {backgroundColor: colors.surfaceMuted}]}>
          <AppText variant="captionStrong">{metricName}</AppText>
          <Icon name="chevron-down" size={16} color="textSecondary" />
        </View>
      </Touchable>
      {isPicking && (
        <OptionDialog
          title={title}
          options={METRICS.map(value => ({value, label: t(`trends.metrics.${value}`)}))}
          value={metric}
          onChange={onChange}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.round,
  },
});
