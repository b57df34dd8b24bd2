import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, spacing} from '../constants/theme';
import {useServices} from '../contexts/ServicesContext';
import {useOpenUrl} from '../hooks/useOpenUrl';
import {Caption} from './Caption';
import {Touchable} from './Touchable';

/** Links to the terms and the privacy policy, after an optional sentence. */
export function LegalLinks({prefix}: {prefix?: string}): ReactElement {
  const {t} = useTranslation();
  const {termsUrl, privacyUrl} = useServices().config;
  const openUrl = useOpenUrl();
  const links = [
    {label: t('auth.links.terms'), url: termsUrl},
    {label: t('auth.links.privacy'), url: privacyUrl},
  ];

  return (
    <View style={styles.line}>
      {prefix !== undefined && <Caption align="center">{prefix}</Caption>}
      <View style={styles.line}>
        {links.map(({label, url}) => (
          <Touchable key={label} role="link" onPress={() => openUrl(url)} style={styles.link}>
            <Caption style={styles.label}>{label}</Caption>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  link: {
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {textDecorationLine: 'underline'},
});
