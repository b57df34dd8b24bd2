import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import type {ColorName} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';

export type SeriesKind = 'primary' | 'secondary';

export const SERIES_COLORS: Record<SeriesKind, ColorName> = {
  primary: 'primary',
  secondary: 'chartSeriesSecondary',
};

/** A series' line. The secondary one is dashed, so that colour is not the only difference. */
export function SeriesPath({kind, path}: {kind: SeriesKind; path: string}): ReactElement {
  const {colors} = useAppTheme();
  const isPrimary = kind === 'primary';
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[SERIES_COLORS[kind]]}
      strokeWidth={isPrimary ? 2.5 : 2}
      strokeDasharray={isPrimary ? undefined : '5 3'}
      strokeLinejoin="round"
    />
  );
}
