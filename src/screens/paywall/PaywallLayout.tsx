import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {HeroStatusBar} from '../../components/layout/HeroStatusBar';
import {Stack} from '../../components/layout/Stack';
import {LegalLinks} from '../../components/LegalLinks';
import {SyncBanner} from '../../components/sync/SyncBanner';
import {spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';

interface PaywallLayoutProps extends PropsWithChildren {
  title: string;
  toolbarButton: ReactNode;
  /** Stays in view below the scrolling content. */
  footer: ReactNode;
}

export function PaywallLayout({
  title,
  toolbarButton,
  footer,
  children,
}: PaywallLayoutProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const legalLinks = <LegalLinks prefix={t('paywall.renewalTerms')} />;

  return (
    <View style={[styles.screen, {backgroundColor: colors.background}]}>
      <HeroStatusBar />
      <View style={[styles.toolbar, {backgroundColor: colors.hero, paddingTop: insets.top}]}>
        {toolbarButton}
      </View>
      <ScrollView bounces={false} contentContainerStyle={styles.growing}>
        <Stack gap={spacing.xs} style={[styles.hero, {backgroundColor: colors.hero}]}>
          <AppText role="heading" variant="headline" color="onHero">
            {title}
          </AppText>
          {!isShortWindow && <AppText color="onHeroSecondary">{t('paywall.intro')}</AppText>}
        </Stack>
        <Stack style={[styles.growing, styles.body]}>
          <SyncBanner />
          {children}
          {isShortWindow && <AppText color="textSecondary">{t('paywall.intro')}</AppText>}
          {isShortWindow && legalLinks}
        </Stack>
      </ScrollView>
      <View
        style={[
          styles.footer,
          {
            paddingBottom: insets.bottom,
            backgroundColor: colors.surface,
            borderColor: colors.border,
          },
        ]}>
        {footer}
        {!isShortWindow && legalLinks}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  growing: {flexGrow: 1},
  toolbar: {alignItems: 'flex-end', paddingHorizontal: spacing.xs},
  hero: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  body: {padding: spacing.lg},
  footer: {paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1},
});
