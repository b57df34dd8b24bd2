import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import {radii, spacing} from '../constants/theme';
import {useAppTheme} from '../hooks/useAppTheme';
import {RowGroup} from './RowGroup';

function SkeletonBlock({width, height}: {width: DimensionValue; height: number}): ReactElement {
  const {colors} = useAppTheme();
  return <View style={[styles.block, {width, height, backgroundColor: colors.surfaceMuted}]} />;
}

/** The loading state of a list. */
export function SkeletonRows({rowCount = 3}: {rowCount?: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({length: rowCount}, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={44} height={44} />
            <View style={styles.lines}>
              <SkeletonBlock width="80%" height={14} />
              <SkeletonBlock width="50%" height={10} />
            </View>
            <SkeletonBlock width={64} height={14} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {borderRadius: radii.round},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md},
  lines: {flex: 1, gap: spacing.sm},
});
