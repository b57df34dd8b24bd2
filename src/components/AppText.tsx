import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {typography, type ColorName, type TextVariant} from '../constants/theme';
import {useAppTheme} from '../hooks/useAppTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Text that is already large scales less, so that an eight-digit amount stays on one line. */
const MAX_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  title: 1.6,
  headline: 1.4,
  display: 1.2,
};

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? 2}
      style={[styles.text, typography[variant], {color: colors[color], textAlign: align}, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: {fontVariant: ['tabular-nums']},
});
