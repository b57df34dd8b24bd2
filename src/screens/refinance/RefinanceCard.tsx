import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {FixStatusBadge} from '../../components/FixStatusBadge';
import {Columns} from '../../components/layout/Columns';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import {LineItem} from '../../components/LineItem';
import {Stat} from '../../components/Stat';
import {radii, spacing} from '../../constants/theme';
import {addDaysToDate, countDaysBetween} from '../../domain/dates';
import type {MortgagePosition} from '../../domain/mortgage';
import type {RefinanceOption} from '../../domain/refinance';
import {roundToPounds} from '../../domain/rounding';
import type {IsoDate} from '../../domain/types';
import {useAppTheme} from '../../hooks/useAppTheme';
import {usePaymentChangeLabel} from '../../hooks/usePaymentChangeLabel';
import {formatDate, formatPounds, formatRatePct} from '../../utils/format';

interface RefinanceCardProps {
  option: RefinanceOption;
  rank: number;
  today: IsoDate;
}

function describeRate({mortgage, ratePct}: MortgagePosition, today: IsoDate, t: TFunction): string {
  const rate = formatRatePct(ratePct);
  if (mortgage.fixEnd === null) {
    return t('refinance.rate.noFixEnd', {rate});
  }
  if (today > mortgage.fixEnd) {
    return t('refinance.rate.expired', {rate, date: formatDate(addDaysToDate(mortgage.fixEnd, 1))});
  }
  return t('refinance.rate.running', {rate, count: countDaysBetween(today, mortgage.fixEnd)});
}

function RefinanceHeading({option, rank, today}: RefinanceCardProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {property, positions} = option.holding;
  const openPositions = positions.filter(({balance}) => balance > 0);
  const lines = [
    ...openPositions.map(
      position =>
        (openPositions.length > 1 ? `${position.mortgage.lender}: ` : '') +
        describeRate(position, today, t),
    ),
    openPositions.length === 0 && t('common.noMortgage'),
    property.ownershipSharePct < 100 &&
      t('refinance.wholeProperty', {share: property.ownershipSharePct}),
  ].filter(Boolean);
  return (
    <Row>
      <View style={[styles.rank, {backgroundColor: colors.positiveContainer}]}>
        <AppText variant="bodyStrong" color="positive">
          {rank}
        </AppText>
      </View>
      <Row isWrapping style={styles.heading}>
        <View style={styles.headingText}>
          <AppText variant="subtitle">{property.addressLine}</AppText>
          <AppText variant="caption" color="textSecondary">
            {lines.join('\n')}
          </AppText>
        </View>
        <FixStatusBadge status={option.fixStatus} />
      </Row>
    </Row>
  );
}

export function RefinanceCard({option, rank, today}: RefinanceCardProps): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'refinance'});
  const navigation = useNavigation();
  const getPaymentChangeLabel = usePaymentChangeLabel();
  const {holding, annualSaving, releasableEquity, exitCharge, fixEndPaymentChange, rentLimit} =
    option;
  const hasSaving = roundToPounds(annualSaving) > 0;
  return (
    <Card onPress={() => navigation.navigate('PropertyDetail', {propertyId: holding.property.id})}>
      <RefinanceHeading option={option} rank={rank} today={today} />
      <Divider bold />
      <Columns minColumnWidth={118}>
        <Stat
          label={t('saving')}
          value={hasSaving ? formatPounds(annualSaving) : t('noneToday')}
          valueColor={hasSaving ? 'positive' : 'textSecondary'}
        />
        <Stat label={t('releasable')} value={formatPounds(releasableEquity)} />
      </Columns>
      {(holding.debt > 0 || rentLimit) && (
        <Stack gap={spacing.xs}>
          {holding.debt > 0 && (
            <LineItem
              label={t('exitCharge')}
              value={exitCharge > 0 ? formatPounds(exitCharge) : t('noCharge')}
            />
          )}
          {fixEndPaymentChange !== null && (
            <LineItem label={t('atFixEnd')} value={getPaymentChangeLabel(fixEndPaymentChange)} />
          )}
          {rentLimit && (
            <AppText variant="caption" color="textSecondary">
              {t(rentLimit.releasableEquity > 0 ? 'rentLimit' : 'rentLimitNone', {
                loan: formatPounds(rentLimit.maximumLoan),
                release: formatPounds(rentLimit.releasableEquity),
              })}
            </AppText>
          )}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  rank: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
  },
  heading: {flex: 1},
  headingText: {flexGrow: 1, flexShrink: 1, flexBasis: 160},
});
