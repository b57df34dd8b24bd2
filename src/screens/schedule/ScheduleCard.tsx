import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppText} from '../../components/AppText';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import {Row} from '../../components/layout/Row';
import {StatColumns} from '../../components/StatColumns';
import type {MortgagePosition} from '../../domain/mortgage';
import {isJointlyOwned} from '../../domain/ownership';
import type {Holding} from '../../domain/portfolio';
import {useCoverLabel} from '../../hooks/useCoverLabel';
import {useToday} from '../../hooks/useToday';
import {formatDate, formatPercent, formatPounds, formatRatePct} from '../../utils/format';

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
      <Row isWrapping>
        <AppText variant="bodyStrong" style={styles.lender}>
          {lender}
        </AppText>
        <AppText variant="bodyStrong">{formatPounds(position.balance)}</AppText>
      </Row>
      <Caption>{terms.join(' · ')}</Caption>
      {fixEnd !== null && (
        <Caption>
          {t(hasFixEnded ? 'schedule.fixEnded' : 'schedule.fixEnds', {date: formatDate(fixEnd)})}
        </Caption>
      )}
    </View>
  );
}

export function ScheduleCard({holding}: {holding: Holding}): ReactElement {
  const {t} = useTranslation();
  const getCoverLabel = useCoverLabel();
  const {property, positions} = holding;
  const details = [
    property.postcode,
    `${t(`common.propertyTypes.${property.type}`)}, ${t('schedule.bedrooms', {count: property.bedrooms})}`,
    t(`common.ownership.${property.ownership}`),
    isJointlyOwned(property) && t('common.shareValue', {share: property.ownershipSharePct}),
  ];
  const stats = [
    {label: t('schedule.value'), value: formatPounds(holding.value)},
    {label: t('schedule.debt'), value: formatPounds(holding.debt)},
    {label: t('schedule.ltv'), value: formatPercent(holding.ltv)},
    {label: t('schedule.rent'), value: formatPounds(holding.monthlyRent)},
    {label: t('schedule.grossYield'), value: formatPercent(holding.grossYield, 1)},
    {label: t('schedule.cover'), value: getCoverLabel(holding.lenderCover, holding.debt)},
  ];
  return (
    <Card>
      <View>
        <AppText role="heading" variant="subtitle">
          {property.addressLine}
        </AppText>
        <Caption>{details.filter(Boolean).join(' · ')}</Caption>
      </View>
      <StatColumns stats={stats} valueVariant="bodyStrong" maxColumnCount={3} />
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
