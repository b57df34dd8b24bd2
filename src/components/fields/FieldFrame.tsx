import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing, type ColorName} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {AppText} from '../AppText';
import {Caption} from '../Caption';
import {Icon} from '../Icon';

/** The props that every field accepts. */
export interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  /** Use `surface` for a field that sits directly on the screen's background. */
  fillColor?: ColorName;
}

interface FieldFrameProps extends PropsWithChildren, FieldProps {
  isFocused?: boolean;
  accessory?: ReactNode;
}

/** The filled box of a field, with its label above `children`. */
export function FieldFrame({
  label,
  error,
  fillColor = 'surfaceMuted',
  isFocused = false,
  accessory,
  children,
}: FieldFrameProps): ReactElement {
  const {colors} = useAppTheme();
  const validBorderColor = isFocused ? colors.primary : colors.border;
  return (
    <View
      style={[
        styles.frame,
        {
          backgroundColor: colors[fillColor],
          borderColor: error ? colors.negative : validBorderColor,
        },
      ]}>
      <View style={styles.content}>
        <Caption aria-hidden>{label}</Caption>
        {children}
      </View>
      {accessory ?? (error ? <Icon name="alert-circle" size={20} color="negative" /> : null)}
    </View>
  );
}

export function FieldMessage({
  error,
  hint,
}: Pick<FieldProps, 'error' | 'hint'>): ReactElement | null {
  if (error) {
    return (
      <AppText role="alert" variant="caption" color="negative" style={styles.message}>
        {error}
      </AppText>
    );
  }
  return hint ? <Caption style={styles.message}>{hint}</Caption> : null;
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1.5,
  },
  content: {flex: 1, paddingVertical: 7},
  message: {marginTop: spacing.xs, paddingHorizontal: spacing.md},
});
