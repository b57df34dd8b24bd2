import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import type {ColorName, TextVariant} from '../constants/theme';
import {AppText} from './AppText';

export interface StatProps {
  label: string;
  value: string;
  detail?: string;
  valueColor?: ColorName;
  valueVariant?: TextVariant;
  isOnHero?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A figure under its label. Its accessibility label is `<label>: <value>[, <detail>]`. */
export function Stat({
  label,
  value,
  detail,
  valueColor,
  valueVariant = 'title',
  isOnHero = false,
  style,
}: StatProps): ReactElement {
  const labelColor = isOnHero ? 'onHeroSecondary' : 'textSecondary';
  return (
    <View
      accessible
      role="group"
      aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(', ')}
      style={style}>
      <AppText variant="caption" color={labelColor}>
        {label}
      </AppText>
      <AppText
        variant={valueVariant}
        color={valueColor ?? (isOnHero ? 'onHero' : 'text')}
        // An amount that does not fit shrinks, because a split one would be misread.
        numberOfLines={value.includes(' ') ? 2 : 1}
        adjustsFontSizeToFit>
        {value}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color={labelColor}>
          {detail}
        </AppText>
      )}
    </View>
  );
}
