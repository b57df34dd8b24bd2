import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../constants/theme';
import {Caption} from './Caption';

/** The last element of every calculation screen. */
export function DisclaimerFooter(): ReactElement {
  const {t} = useTranslation();
  return (
    <Caption align="center" style={styles.footer}>
      {t('common.disclaimer')}
    </Caption>
  );
}

const styles = StyleSheet.create({
  footer: {marginTop: 'auto', paddingTop: spacing.sm},
});
