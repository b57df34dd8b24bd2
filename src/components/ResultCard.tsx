import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import type {ColorName} from '../constants/theme';
import {AppText} from './AppText';
import {Card} from './Card';

interface ResultCardProps extends PropsWithChildren {
  /** The start of the sentence that `value` completes, such as "You could save". */
  label: string;
  value: string;
  valueColor?: ColorName;
  detail?: string;
  detailColor?: ColorName;
}

/** States a calculator's result. */
export function ResultCard({
  label,
  value,
  valueColor = 'onHero',
  detail,
  detailColor = 'onHeroSecondary',
  children,
}: ResultCardProps): ReactElement {
  return (
    <Card variant="hero">
      <View accessible aria-live="polite">
        <AppText color="onHeroSecondary">{label}</AppText>
        <AppText variant="headline" color={valueColor}>
          {value}
        </AppText>
        {detail !== undefined && <AppText color={detailColor}>{detail}</AppText>}
      </View>
      {children}
    </Card>
  );
}
