import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '../../constants/theme';

interface RowProps extends PropsWithChildren {
  /** Moves a child that does not fit to the next line. */
  isWrapping?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Spreads its children along one line. */
export function Row({isWrapping = false, style, children}: RowProps): ReactElement {
  return <View style={[styles.row, isWrapping && styles.wrapping, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrapping: {flexWrap: 'wrap', rowGap: spacing.xs},
});
