import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {radii, spacing, TONE_COLORS, type Tone} from '../constants/theme';
import {useAppTheme} from '../hooks/useAppTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({label, tone = 'neutral', icon, style}: BadgeProps): ReactElement {
  const {colors} = useAppTheme();
  const {foreground, container} = TONE_COLORS[tone];
  // The outer row keeps the badge as wide as its label inside a column.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.badge, {backgroundColor: colors[container]}]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <AppText variant="captionStrong" color={foreground} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', maxWidth: '100%'},
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  label: {flexShrink: 1},
});
