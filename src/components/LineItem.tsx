import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing, type ColorName} from '../constants/theme';
import {AppText} from './AppText';

/** At a font scale of 1. A value that leaves the label less than this moves to its own line. */
const MIN_LABEL_WIDTH = 96;

interface LineItemProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  isTotal?: boolean;
}

/** One line of a breakdown. Its accessibility label is `<label>: <value>`. */
export function LineItem({label, value, valueColor, isTotal = false}: LineItemProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.line}>
      <AppText
        variant={isTotal ? 'subtitle' : 'body'}
        color={isTotal ? 'text' : 'textSecondary'}
        style={[styles.label, {flexBasis: MIN_LABEL_WIDTH * fontScale}]}>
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
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md},
  label: {flexGrow: 1, flexShrink: 1},
  value: {maxWidth: '100%', marginLeft: 'auto'},
});
