import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../constants/theme';
import {AppText} from './AppText';

/** The last element of every calculation screen. */
export function DisclaimerFooter(): ReactElement {
  const {t} = useTranslation();
  return (
    <AppText variant="caption" color="textSecondary" align="center" style={styles.footer}>
      {t('common.disclaimer')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footer: {marginTop: 'auto', paddingTop: spacing.sm},
});
