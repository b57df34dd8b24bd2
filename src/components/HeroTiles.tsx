import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../constants/theme';
import {useAppTheme} from '../hooks/useAppTheme';
import {Columns} from './layout/Columns';
import {Stat, type StatProps} from './Stat';

const TILE_PADDING = 10;
const CHARACTER_WIDTH = 8.8;

/** A grid of figures on the hero block: three to a row, or fewer when the longest needs the space. */
export function HeroTiles({tiles}: {tiles: StatProps[]}): ReactElement {
  const {colors} = useAppTheme();
  const longestLength = Math.max(...tiles.map(tile => tile.value.length));
  return (
    <Columns
      maxColumnCount={3}
      minColumnWidth={longestLength * CHARACTER_WIDTH + 2 * TILE_PADDING}
      gap={spacing.sm}>
      {tiles.map(tile => (
        <View key={tile.label} style={[styles.tile, {backgroundColor: colors.heroTile}]}>
          <Stat {...tile} isOnHero valueVariant="subtitle" />
        </View>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    padding: TILE_PADDING,
    paddingRight: spacing.xs,
    borderRadius: radii.input,
  },
});
