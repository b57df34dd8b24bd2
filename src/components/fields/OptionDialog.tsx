import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../constants/theme';
import {AppDialog} from '../AppDialog';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import type {Option} from '../PillTabs';
import {Touchable} from '../Touchable';

interface OptionDialogProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** Also called after `onChange`. */
  onDismiss(): void;
}

/** A single choice from a short list. Each option has the role `radio`. */
export function OptionDialog<Value>({
  title,
  options,
  value,
  onChange,
  onDismiss,
}: OptionDialogProps<Value>): ReactElement {
  return (
    <AppDialog title={title} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={index}
              role="radio"
              aria-checked={isSelected}
              style={styles.option}
              onPress={() => {
                onChange(option.value);
                onDismiss();
              }}>
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? 'primary' : 'textSecondary'}
              />
              <AppText variant={isSelected ? 'subtitle' : 'bodyLarge'} style={styles.label}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  label: {flex: 1},
});
