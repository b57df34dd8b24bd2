import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {MIN_TOUCH_SIZE, type ColorName} from '../constants/theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  /** Replaces `label` for screen readers when it is unclear without its surroundings. */
  accessibilityLabel?: string;
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'positive',
  disabled,
  style,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, style]}>
      <AppText variant="bodyStrong" color={disabled ? 'textSecondary' : color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
