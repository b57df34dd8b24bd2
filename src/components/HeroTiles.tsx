import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {radii, spacing} from '../constants/theme';
import {useAppTheme} from '../hooks/useAppTheme';
import {estimateMinTextWidth} from '../utils/textWidth';
import {Columns} from './layout/Columns';
import {Stat, type StatProps} from './Stat';

const TILE_PADDING = 10;
const MIN_TEXT_WIDTH = 64;

/** A grid of figures on the hero block: three to a row, or fewer when the longest needs the space. */
export function HeroTiles({tiles}: {tiles: StatProps[]}): ReactElement {
  const {colors} = useAppTheme();
  const valueWidth = estimateMinTextWidth(
    tiles.map(tile => tile.value),
    'subtitle',
  );
  return (
    <Columns
      maxColumnCount={3}
      minColumnWidth={Math.max(MIN_TEXT_WIDTH, valueWidth) + 2 * TILE_PADDING}
      gap={spacing.sm}>
      {tiles.map(tile => (
        <Stat
          key={tile.label}
          {...tile}
          isOnHero
          valueVariant="subtitle"
          style={[styles.tile, {backgroundColor: colors.heroTile}]}
        />
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: TILE_PADDING,
    paddingRight: spacing.xs,
    borderRadius: radii.input,
  },
});
