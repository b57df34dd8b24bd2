import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {radii, spacing} from '../constants/theme';
import {useAppTheme} from '../hooks/useAppTheme';

interface RowGroupItemProps extends PropsWithChildren {
  index: number;
  rowCount: number;
}

/** One row's part of a card. Consecutive items of a virtualised list join into one card. */
export function RowGroupItem({index, rowCount, children}: RowGroupItemProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View
      style={[
        styles.item,
        {backgroundColor: colors.surface, borderColor: colors.border},
        index === 0 && styles.firstItem,
        index === rowCount - 1 && styles.lastItem,
      ]}>
      {index > 0 && <Divider bold />}
      {children}
    </View>
  );
}

/** A card of rows with a divider between each two. */
export function RowGroup({children}: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={index} index={index} rowCount={rows.length}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1},
  firstItem: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastItem: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
