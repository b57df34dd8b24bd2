import type {TFunction} from 'i18next';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Columns} from '../../components/layout/Columns';
import {Row} from '../../components/layout/Row';
import {Stat} from '../../components/Stat';
import type {MortgagePosition} from '../../domain/mortgage';
import type {Figures, Holding} from '../../domain/portfolio';
import {useToday} from '../../hooks/useToday';
import {
  formatCover,
  formatDate,
  formatPercent,
  formatPounds,
  formatRatePct,
} from '../../utils/format';

export function describeLenderCover(t: TFunction, {lenderCover, debt}: Figures): string {
  if (lenderCover !== null) {
    return formatCover(lenderCover);
  }
  return t(debt > 0 ? 'common.noInterest' : 'common.noMortgage');
}

function MortgageLines({position}: {position: MortgagePosition}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {lender, repayment, rateType, fixEnd} = position.mortgage;
  const hasFixEnded = fixEnd !== null && fixEnd < today;
  const terms = [
    `${formatRatePct(position.ratePct)} ${t(`forms.mortgage.rateTypes.${hasFixEnded ? 'variable' : rateType}`).toLowerCase()}`,
    t(`forms.mortgage.repaymentMethods.${repayment ? 'repayment' : 'interestOnly'}`),
    t('common.perMonth', {amount: formatPounds(position.monthlyPayment)}),
  ];
  return (
    <View>
      <Row>
        <AppText variant="bodyStrong" style={styles.lender}>
          {lender}
        </AppText>
        <AppText variant="bodyStrong">{formatPounds(position.balance)}</AppText>
      </Row>
      <AppText variant="caption" color="textSecondary">
        {terms.join(' · ')}
      </AppText>
      {fixEnd !== null && (
        <AppText variant="caption" color="textSecondary">
          {t(hasFixEnded ? 'schedule.fixEnded' : 'schedule.fixEnds', {date: formatDate(fixEnd)})}
        </AppText>
      )}
    </View>
  );
}

export function ScheduleCard({holding}: {holding: Holding}): ReactElement {
  const {t} = useTranslation();
  const {property, positions} = holding;
  const details = [
    property.postcode,
    `${t(`common.propertyTypes.${property.type}`)}, ${t('schedule.bedrooms', {count: property.bedrooms})}`,
    t(`common.ownership.${property.ownership}`),
    property.ownershipSharePct < 100 && t('common.shareValue', {share: property.ownershipSharePct}),
  ];
  const stats = [
    {label: t('schedule.value'), value: formatPounds(holding.value)},
    {label: t('schedule.debt'), value: formatPounds(holding.debt)},
    {label: t('schedule.ltv'), value: formatPercent(holding.ltv)},
    {label: t('schedule.rent'), value: formatPounds(holding.monthlyRent)},
    {label: t('schedule.grossYield'), value: formatPercent(holding.grossYield, 1)},
    {label: t('schedule.cover'), value: describeLenderCover(t, holding)},
  ];
  return (
    <Card>
      <View>
        <AppText role="heading" variant="subtitle">
          {property.addressLine}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Columns maxColumnCount={3} minColumnWidth={96}>
        {stats.map(stat => (
          <Stat key={stat.label} {...stat} valueVariant="bodyStrong" />
        ))}
      </Columns>
      {positions.map(position => (
        <Fragment key={position.mortgage.id}>
          <Divider bold />
          <MortgageLines position={position} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  lender: {flexShrink: 1},
});
