import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type {ReactElement} from 'react';
import type {ColorName} from '../constants/theme';
import {useAppTheme} from '../hooks/useAppTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({name, size = 22, color = 'text'}: IconProps): ReactElement {
  const {colors} = useAppTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
