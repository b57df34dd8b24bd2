import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, type ColorName} from '../constants/theme';
import {AppText} from './AppText';

interface LineItemProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  isTotal?: boolean;
}

/** One line of a breakdown. Its accessibility label is `<label>: <value>`. */
export function LineItem({label, value, valueColor, isTotal = false}: LineItemProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.line}>
      <AppText
        variant={isTotal ? 'subtitle' : 'body'}
        color={isTotal ? 'text' : 'textSecondary'}
        style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'title' : 'bodyStrong'}
        color={valueColor}
        align="right"
        style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.md},
  label: {flex: 1},
  value: {maxWidth: '70%'},
});
