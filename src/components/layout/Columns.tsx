import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../constants/theme';

interface ColumnsProps extends PropsWithChildren {
  maxColumnCount?: number;
  /** At a font scale of 1. Columns wrap rather than become narrower than this. */
  minColumnWidth?: number;
  gap?: number;
}

/** Equal columns that wrap on a narrow screen or with large text. */
export function Columns({
  maxColumnCount = 2,
  minColumnWidth = 136,
  gap = spacing.md,
  children,
}: ColumnsProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  // At this basis, one column more than maxColumnCount does not fit once the gaps are added.
  const flexBasis = `${100 / (maxColumnCount + 1)}%` as const;
  return (
    <View style={[styles.columns, {gap}]}>
      {Children.map(
        children,
        child =>
          child && (
            <View
              style={[
                styles.column,
                {flexBasis, minWidth: minColumnWidth * Math.min(fontScale, 1.8)},
              ]}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', flexWrap: 'wrap'},
  column: {flexGrow: 1},
});
