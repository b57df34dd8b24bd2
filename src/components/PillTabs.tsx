import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, radii, spacing, type ColorName} from '../constants/theme';
import {useServices} from '../contexts/ServicesContext';
import {useAppTheme} from '../hooks/useAppTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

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
            style={[styles.pill, {backgroundColor: colors[isSelected ? 'text' : pillColor]}]}>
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
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
});
