import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, type ColorName} from '../constants/theme';
import {useAppTheme} from '../hooks/useAppTheme';

interface ProgressBarProps {
  /** From 0 to 1. Values outside that range are clamped. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
  /** The position of a vertical mark, from 0 to 1. */
  markFraction?: number;
}

/** A decorative bar. The text beside it states the figure. */
export function ProgressBar({
  fraction,
  color = 'primary',
  trackColor = 'surfaceMuted',
  markFraction,
}: ProgressBarProps): ReactElement {
  const {colors} = useAppTheme();
  const filledPct = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View aria-hidden style={[styles.bar, {backgroundColor: colors[trackColor]}]}>
      <View style={[styles.bar, {width: `${filledPct}%`, backgroundColor: colors[color]}]} />
      {markFraction !== undefined && (
        <View
          style={[styles.mark, {left: `${markFraction * 100}%`, backgroundColor: colors.text}]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: radii.round},
  mark: {position: 'absolute', top: -3, width: 2, height: 14, marginLeft: -1, borderRadius: 1},
});
