import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import type {SeriesKind} from '../../components/charts/SeriesPath';
import {SeriesSwatch} from '../../components/charts/SeriesSwatch';
import {spacing} from '../../constants/theme';

interface SeriesStatProps {
  kind: SeriesKind;
  label: string;
  value: string;
  detail: string;
}

/** A legend entry with the series' amount at the marker. */
export function SeriesStat({kind, label, value, detail}: SeriesStatProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}, ${detail}`}>
      <View style={styles.legend}>
        <SeriesSwatch kind={kind} />
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      </View>
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
