import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing, TONE_COLORS, type Tone} from '../constants/theme';
import {useAppTheme} from '../hooks/useAppTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {TextButton} from './TextButton';

const ICON_BY_TONE: Record<Tone, IconName> = {
  neutral: 'information-outline',
  positive: 'check-circle-outline',
  warning: 'alert-outline',
  negative: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress(): void};
}

/** A tinted message: a tip, a warning or an error. */
export function Notice({
  message,
  tone = 'neutral',
  icon = ICON_BY_TONE[tone],
  action,
}: NoticeProps): ReactElement {
  const {colors} = useAppTheme();
  const {foreground, container} = TONE_COLORS[tone];
  const isAlert = tone === 'warning' || tone === 'negative';
  return (
    <View style={[styles.notice, {backgroundColor: colors[container]}]}>
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.content}>
        <AppText color={isAlert ? foreground : 'text'}>{message}</AppText>
        {action && (
          <TextButton {...action} color={isAlert ? foreground : 'positive'} style={styles.action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
  },
  content: {flex: 1},
  action: {
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
