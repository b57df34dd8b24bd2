import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {radii, spacing, type ColorName} from '../constants/theme';
import {useAppTheme} from '../hooks/useAppTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type ButtonColors = Record<'fill' | 'outline' | 'content', ColorName>;

const COLORS_BY_VARIANT = {
  primary: {fill: 'primary', outline: 'primary', content: 'onPrimary'},
  secondary: {fill: 'surface', outline: 'border', content: 'text'},
  destructive: {fill: 'negative', outline: 'negative', content: 'surface'},
  platform: {fill: 'platformButton', outline: 'platformButton', content: 'onPlatformButton'},
} as const satisfies Record<string, ButtonColors>;
const DISABLED_COLORS: ButtonColors = {fill: 'border', outline: 'border', content: 'textSecondary'};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isLoading = false,
}: ButtonProps): ReactElement {
  const {colors} = useAppTheme();
  const {fill, outline, content} = disabled ? DISABLED_COLORS : COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, {backgroundColor: colors[fill], borderColor: colors[outline]}]}>
      {isLoading && <ActivityIndicator aria-hidden size={18} color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={content} />}
      <AppText variant="subtitle" color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
});
