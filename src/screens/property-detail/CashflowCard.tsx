import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {LineItem} from '../../components/LineItem';
import {radii} from '../../constants/theme';
import {roundLineItems} from '../../domain/rounding';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useCoverLabel} from '../../hooks/useCoverLabel';
import {getAmountColor} from '../../utils/amountColor';
import {formatPounds, formatSignedPounds} from '../../utils/format';
import type {HoldingProps} from './types';

/** Shows where the rent goes. A shortfall is the red part beyond the rent. */
function RentSplitBar({holding}: HoldingProps): ReactElement {
  const {colors} = useAppTheme();
  const {monthlyRent, monthlyPayment, monthlyCosts, monthlyCashflow} = holding;
  const coveredPayment = Math.min(monthlyPayment, monthlyRent);
  const segments = [
    {amount: coveredPayment, color: colors.text},
    {amount: Math.min(monthlyCosts, monthlyRent - coveredPayment), color: colors.neutral},
    {
      amount: Math.abs(monthlyCashflow),
      color: monthlyCashflow < 0 ? colors.negative : colors.primary,
    },
  ].filter(({amount}) => amount > 0);
  return (
    <View aria-hidden style={styles.bar}>
      {segments.map(({amount, color}) => (
        <View key={color} style={{flexGrow: amount, backgroundColor: color}} />
      ))}
    </View>
  );
}

export function CashflowCard({holding}: HoldingProps): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'property.cashflow'});
  const getCoverLabel = useCoverLabel();
  const {monthlyCashflow, debt} = holding;
  const [rent = 0, payment = 0, costs = 0] = roundLineItems([
    holding.monthlyRent,
    -holding.monthlyPayment,
    -holding.monthlyCosts,
  ]);
  const cover = getCoverLabel(holding.interestCover, debt);
  const lenderCover = getCoverLabel(holding.lenderCover, debt);
  return (
    <Card
      title={t('title')}
      accessory={
        <AppText variant="title" color={getAmountColor(monthlyCashflow)}>
          {formatSignedPounds(monthlyCashflow)}
        </AppText>
      }>
      <RentSplitBar holding={holding} />
      <LineItem label={t('rent')} value={formatPounds(rent)} />
      {debt > 0 && <LineItem label={t('mortgage')} value={formatPounds(payment)} />}
      <LineItem label={t('costs')} value={formatPounds(costs)} />
      <Divider bold />
      <LineItem label={t('cover')} value={cover} />
      {lenderCover !== cover && <LineItem label={t('lenderCover')} value={lenderCover} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {height: 12, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radii.round},
});
