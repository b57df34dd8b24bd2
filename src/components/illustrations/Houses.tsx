import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {radii} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';

const CANVAS = {width: 400, height: 130};
const HOUSE_PITCH = 68;
const HOUSE_OUTLINE = 'M0 26 L32 0 L43 9 V2 H51 V15.5 L64 26 V130 H0 Z';
const WINDOWS = [
  {x: 14, y: 37},
  {x: 38, y: 37},
  {x: 14, y: 63},
  {x: 38, y: 63},
];
const HOUSES = [
  {roofY: 38, litWindowIndexes: [0]},
  {roofY: 20, litWindowIndexes: [3]},
  {roofY: 38, litWindowIndexes: [1, 2]},
  {roofY: 4, litWindowIndexes: [0]},
  {roofY: 30, litWindowIndexes: [3]},
  {roofY: 16, litWindowIndexes: [1, 2]},
];

/** A row of houses that fills its parent's width. */
export function Houses(): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View aria-hidden style={styles.street}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
        {HOUSES.map(({roofY, litWindowIndexes}, houseIndex) => (
          <G key={houseIndex} transform={`translate(${houseIndex * HOUSE_PITCH - 2} ${roofY})`}>
            <Path
              d={HOUSE_OUTLINE}
              fill={colors.brand}
              opacity={houseIndex % 2 === 0 ? 0.55 : 0.9}
            />
            {WINDOWS.map(({x, y}, windowIndex) => {
              const isLit = litWindowIndexes.includes(windowIndex);
              return (
                <Rect
                  key={windowIndex}
                  x={x}
                  y={y}
                  width={12}
                  height={15}
                  rx={2.5}
                  fill={isLit ? colors.brandAccent : colors.brandShade}
                  opacity={isLit ? 1 : 0.55}
                />
              );
            })}
          </G>
        ))}
      </Svg>
    </View>
  );
}

/** The houses on a tinted panel, for empty states. */
export function FramedHouses(): ReactElement {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.frame, {backgroundColor: colors.positiveContainer}]}>
      <Houses />
    </View>
  );
}

const styles = StyleSheet.create({
  street: {width: '100%', aspectRatio: CANVAS.width / CANVAS.height},
  frame: {
    width: '100%',
    aspectRatio: 2.1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.sheet,
  },
});
