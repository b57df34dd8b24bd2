import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {radii, spacing} from '../constants/theme';
import {useAppTheme} from '../hooks/useAppTheme';
import {AppText} from './AppText';
import {Row} from './layout/Row';
import {Touchable} from './Touchable';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Shown at the end of the title's line. */
  accessory?: ReactNode;
  /** `hero` is the dark green result card. Use the `onHero` colours inside it. */
  variant?: 'surface' | 'hero';
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  title,
  accessory,
  variant = 'surface',
  onPress,
  style,
  children,
}: CardProps): ReactElement {
  const {colors, isDark} = useAppTheme();
  // In the dark theme the two fills are close, so a stronger border sets the hero card apart.
  const heroBorderColor = isDark ? colors.heroTrack : colors.hero;
  const borderColor = variant === 'hero' ? heroBorderColor : colors.border;
  const cardStyle = [styles.card, {backgroundColor: colors[variant], borderColor}, style];
  const content = (
    <>
      {title !== undefined && (
        <Row isWrapping>
          <AppText
            role="heading"
            variant="subtitle"
            color={variant === 'hero' ? 'onHero' : 'text'}
            style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </Row>
      )}
      {children}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, borderWidth: 1},
  title: {flexShrink: 1},
});
