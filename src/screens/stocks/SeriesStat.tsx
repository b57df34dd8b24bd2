import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Caption} from '../../components/Caption';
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
        <Caption>{label}</Caption>
      </View>
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <Caption>{detail}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
