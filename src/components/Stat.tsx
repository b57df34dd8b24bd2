import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ColorName, TextVariant} from '../constants/theme';
import {AppText} from './AppText';

export interface StatProps {
  label: string;
  value: string;
  detail?: string;
  valueColor?: ColorName;
  valueVariant?: TextVariant;
  isOnHero?: boolean;
}

/** A figure under its label. Its accessibility label is `<label>: <value>[, <detail>]`. */
export function Stat({
  label,
  value,
  detail,
  valueColor,
  valueVariant = 'title',
  isOnHero = false,
}: StatProps): ReactElement {
  const labelColor = isOnHero ? 'onHeroSecondary' : 'textSecondary';
  return (
    <View
      accessible
      role="group"
      aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(', ')}>
      <AppText variant="caption" color={labelColor}>
        {label}
      </AppText>
      <AppText variant={valueVariant} color={valueColor ?? (isOnHero ? 'onHero' : 'text')}>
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
