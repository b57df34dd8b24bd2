import type {ReactElement} from 'react';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {LOGO} from '../../constants/logo';
import {useAppTheme} from '../../hooks/useAppTheme';

export function Logo({size = 36}: {size?: number}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
      <Rect width={LOGO.size} height={LOGO.size} rx={LOGO.cornerRadius} fill={colors.brand} />
      <G fill="none" strokeWidth={LOGO.strokeWidth} strokeLinecap="round" strokeLinejoin="round">
        <Path d={LOGO.housePath} stroke={colors.onHero} />
        <Path d={LOGO.tailPath} stroke={colors.brandAccent} />
      </G>
    </Svg>
  );
}
