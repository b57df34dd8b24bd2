import {useEffect, useState, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {Houses} from '../../components/illustrations/Houses';
import {Logo} from '../../components/illustrations/Logo';
import {HeroStatusBar} from '../../components/layout/HeroStatusBar';
import {KeyboardAvoider} from '../../components/layout/KeyboardAvoider';
import {useBottomPadding} from '../../components/layout/useBottomPadding';
import {MIN_TOUCH_SIZE, radii, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  onBack?(): void;
}

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      // Only iOS sends the `will` events.
      Keyboard.addListener('keyboardWillShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}

/** A sheet below the brand illustration, which collapses to keep the form above the keyboard. */
export function AuthLayout({title, onBack, children}: AuthLayoutProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const isShortWindow = useIsShortWindow();
  const isIllustrated = !useIsKeyboardVisible() && !isShortWindow;

  return (
    <View style={[styles.screen, {backgroundColor: colors.surface}]}>
      <HeroStatusBar />
      <View style={{height: insets.top, backgroundColor: colors.hero}} />
      <KeyboardAvoider>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, {backgroundColor: colors.hero}]}>
          <View style={[styles.brand, onBack && styles.brandWithBack]}>
            {onBack && (
              <IconButton
                icon="chevron-left"
                label={t('common.back')}
                color="onHero"
                onPress={onBack}
              />
            )}
            <Logo />
            <AppText variant="title" color="onHero">
              {t('common.appName')}
            </AppText>
          </View>
          {isIllustrated && (
            <View style={styles.illustration}>
              <AppText variant="headline" color="onHero" style={styles.tagline}>
                {t('auth.tagline')}
              </AppText>
              <Houses />
            </View>
          )}
          <View style={[styles.sheet, {backgroundColor: colors.surface, paddingBottom}]}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoider>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1},
  brand: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  brandWithBack: {paddingLeft: spacing.sm},
  illustration: {gap: spacing.lg, marginBottom: -spacing.lg},
  tagline: {paddingHorizontal: spacing.xl},
  sheet: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
