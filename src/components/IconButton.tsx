import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, radii, type ColorName} from '../constants/theme';
import {useAppTheme} from '../hooks/useAppTheme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  backgroundColor?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  backgroundColor,
  disabled,
}: IconButtonProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        backgroundColor && {backgroundColor: colors[backgroundColor]},
        disabled && styles.disabled,
      ]}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  disabled: {opacity: 0.4},
});
