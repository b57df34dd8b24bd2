import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Houses} from '../../components/illustrations/Houses';
import {Logo} from '../../components/illustrations/Logo';
import {FooterBar} from '../../components/layout/FooterBar';
import {Stack} from '../../components/layout/Stack';
import {ListRow} from '../../components/ListRow';
import {radii, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';

const POINTS = [
  {name: 'estimates', icon: 'calculator-variant-outline'},
  {name: 'advice', icon: 'account-tie-outline'},
  {name: 'privacy', icon: 'shield-lock-outline'},
] as const;

export function DisclaimerScreen({onAccept}: {onAccept(): void}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.screen, {backgroundColor: colors.hero, paddingTop: insets.top}]}>
      <StatusBar barStyle="light-content" />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Stack gap={isShortWindow ? spacing.sm : spacing.lg} style={styles.hero}>
          <Logo size={isShortWindow ? 36 : 44} />
          <AppText role="heading" variant="headline" color="onHero">
            {t('onboarding.welcome')}
          </AppText>
          {!isShortWindow && (
            <AppText variant="bodyLarge" color="onHeroSecondary">
              {t('onboarding.summary')}
            </AppText>
          )}
        </Stack>
        {!isShortWindow && (
          <View style={styles.street}>
            <Houses />
          </View>
        )}
        <View style={[styles.sheet, {backgroundColor: colors.surface}]}>
          <AppText role="heading" variant="title">
            {t('onboarding.title')}
          </AppText>
          {POINTS.map(({name, icon}) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`onboarding.${name}.title`)}
              subtitle={t(`onboarding.${name}.text`)}
            />
          ))}
        </View>
      </ScrollView>
      <FooterBar>
        <Button label={t('onboarding.accept')} onPress={onAccept} />
      </FooterBar>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1},
  hero: {flexGrow: 1, justifyContent: 'center', padding: spacing.xl},
  street: {marginBottom: -spacing.lg},
  sheet: {
    padding: spacing.xl,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
