import type {ReactElement} from 'react';
import Svg from 'react-native-svg';
import {SeriesPath, type SeriesKind} from './SeriesPath';

/** A short piece of a series' line, for a legend. */
export function SeriesSwatch({kind}: {kind: SeriesKind}): ReactElement {
  return (
    <Svg width={13} height={4}>
      <SeriesPath kind={kind} path="M0 2H13" />
    </Svg>
  );
}
