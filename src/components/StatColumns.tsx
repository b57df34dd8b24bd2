import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {TextVariant} from '../constants/theme';
import {estimateMinTextWidth} from '../utils/textWidth';
import {Columns} from './layout/Columns';
import {Stat, type StatProps} from './Stat';

const MIN_COLUMN_WIDTH = 96;

interface StatColumnsProps {
  stats: StatProps[];
  valueVariant?: TextVariant;
  maxColumnCount?: number;
}

/** Figures side by side, in fewer columns when the longest needs the space. */
export function StatColumns({
  stats,
  valueVariant = 'title',
  maxColumnCount,
}: StatColumnsProps): ReactElement {
  const valueWidth = estimateMinTextWidth(
    stats.map(stat => stat.value),
    valueVariant,
  );
  return (
    <Columns
      maxColumnCount={maxColumnCount}
      minColumnWidth={Math.max(MIN_COLUMN_WIDTH, valueWidth)}>
      {stats.map(stat => (
        <Stat key={stat.label} {...stat} valueVariant={valueVariant} style={styles.stat} />
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  // The values stay level when one label wraps.
  stat: {flexGrow: 1, justifyContent: 'space-between'},
});
