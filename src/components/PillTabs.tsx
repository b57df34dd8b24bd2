import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {MIN_TOUCH_SIZE, radii, type ColorName} from '../constants/theme';
import {useServices} from '../contexts/ServicesContext';
import {useAppTheme} from '../hooks/useAppTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** Past either limit, a label may not fit an equal share, so each pill takes the width of its label. */
const MAX_EQUAL_PILL_COUNT = 3;
const MAX_EQUAL_PILL_FONT_SCALE = 1.2;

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
  const hasEqualPills =
    options.length <= MAX_EQUAL_PILL_COUNT && fontScale <= MAX_EQUAL_PILL_FONT_SCALE;

  function selectOption(option: Option<Value>): void {
    haptics.trigger('selection');
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={[
              styles.pill,
              hasEqualPills && styles.equalPill,
              {backgroundColor: colors[isSelected ? 'text' : pillColor]},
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
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  pill: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
  equalPill: {flexBasis: 0},
});
