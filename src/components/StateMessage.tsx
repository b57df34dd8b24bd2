import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, type Tone} from '../constants/theme';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';

interface StateMessageProps extends PropsWithChildren {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  illustration?: ReactNode;
}

/** An empty, error or locked state that fills its screen. `children` are its buttons. */
export function StateMessage({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: StateMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {illustration}
        {icon && <IconCircle icon={icon} tone={tone} size={72} />}
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText variant="bodyLarge" color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  picture: {alignItems: 'center', marginBottom: spacing.sm},
  message: {marginBottom: spacing.sm},
});
