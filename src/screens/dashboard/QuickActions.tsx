import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Columns} from '../../components/layout/Columns';
import {Touchable} from '../../components/Touchable';
import {radii, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useCalculators} from '../../hooks/useCalculators';

export function QuickActions(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const calculators = useCalculators();
  return (
    <Columns maxColumnCount={4} minColumnWidth={66} gap={spacing.xs}>
      {calculators.map(({name, icon, lockedFeature, openCalculator}) => (
        <Touchable
          key={name}
          aria-label={t(`dashboard.actions.${name}`)}
          accessibilityHint={lockedFeature ? t('common.locked.message') : undefined}
          onPress={openCalculator}
          style={styles.action}>
          <View style={[styles.iconTile, {backgroundColor: colors.heroTile}]}>
            <Icon name={icon} color="onHero" />
            {lockedFeature && (
              <View style={[styles.lock, {backgroundColor: colors.hero}]}>
                <Icon name="lock" size={12} color="onHeroSecondary" />
              </View>
            )}
          </View>
          <AppText variant="captionStrong" color="onHero" align="center">
            {t(`dashboard.actions.${name}`)}
          </AppText>
        </Touchable>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  action: {alignItems: 'center', gap: spacing.xs},
  iconTile: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  lock: {position: 'absolute', top: -6, right: -6, padding: 3, borderRadius: radii.round},
});
