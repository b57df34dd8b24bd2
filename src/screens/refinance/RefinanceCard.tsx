import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppText} from '../../components/AppText';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import {FixStatusBadge} from '../../components/FixStatusBadge';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import {LineItem} from '../../components/LineItem';
import {StatColumns} from '../../components/StatColumns';
import {radii, spacing} from '../../constants/theme';
import {addDaysToDate, countDaysBetween} from '../../domain/dates';
import type {MortgagePosition} from '../../domain/mortgage';
import {isJointlyOwned} from '../../domain/ownership';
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
    isJointlyOwned(property) && t('refinance.wholeProperty', {share: property.ownershipSharePct}),
  ].filter(Boolean);
  return (
    <Row style={styles.heading}>
      <View style={[styles.rank, {backgroundColor: colors.positiveContainer}]}>
        <AppText variant="bodyStrong" color="positive" maxFontSizeMultiplier={1.3}>
          {rank}
        </AppText>
      </View>
      <View style={styles.headingText}>
        <Row isWrapping>
          <AppText variant="subtitle" style={styles.address}>
            {property.addressLine}
          </AppText>
          <FixStatusBadge status={option.fixStatus} />
        </Row>
        <Caption>{lines.join('\n')}</Caption>
      </View>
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
      <StatColumns
        stats={[
          {
            label: t('saving'),
            value: hasSaving ? formatPounds(annualSaving) : t('noneToday'),
            valueColor: hasSaving ? 'positive' : 'textSecondary',
          },
          {label: t('releasable'), value: formatPounds(releasableEquity)},
        ]}
      />
      {(holding.debt > 0 || rentLimit) && (
        <Stack gap={spacing.sm}>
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
            <Caption>
              {t(rentLimit.releasableEquity > 0 ? 'rentLimit' : 'rentLimitNone', {
                loan: formatPounds(rentLimit.maximumLoan),
                release: formatPounds(rentLimit.releasableEquity),
                context: holding.debt === 0 ? 'unmortgaged' : undefined,
              })}
            </Caption>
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
    marginTop: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
  },
  heading: {alignItems: 'flex-start'},
  headingText: {flex: 1, gap: 2},
  address: {flexShrink: 1},
});
