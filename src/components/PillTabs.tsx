import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {MIN_TOUCH_SIZE, radii, spacing, type ColorName} from '../constants/theme';
import {useServices} from '../contexts/ServicesContext';
import {useAppTheme} from '../hooks/useAppTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

const PILL_PADDING = 6;
const CHARACTER_WIDTH = 7.6;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface PillTabsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** Use `surface` for pills that sit directly on the screen's background. */
  pillColor?: ColorName;
}

/** A single choice. Each pill has the role `radio`. */
export function PillTabs<Value>({
  label,
  options,
  value,
  onChange,
  pillColor = 'surfaceMuted',
}: PillTabsProps<Value>): ReactElement {
  const {colors} = useAppTheme();
  const {haptics} = useServices();
  const {fontScale} = useWindowDimensions();

  function selectOption(option: Option<Value>): void {
    haptics.trigger('selection');
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        // Pills are equally wide unless a label needs more. Those that do not fit wrap.
        const minWidth = Math.max(
          MIN_TOUCH_SIZE,
          option.label.length * CHARACTER_WIDTH * Math.min(fontScale, 2) + 2 * PILL_PADDING,
        );
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={[
              styles.pill,
              {minWidth, backgroundColor: colors[isSelected ? 'text' : pillColor]},
            ]}>
            <AppText variant="bodyStrong" color={isSelected ? 'surface' : 'text'} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  pill: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: PILL_PADDING,
    borderRadius: radii.pill,
  },
});
