import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import {calculatePortfolioTax, type TaxScenario} from '../../domain/tax/portfolioTax';
import {listRateChanges, type RateChange} from '../../domain/tax/rateChanges';
import {getTaxYearStartDate} from '../../domain/tax/rateTables';
import type {RateTable} from '../../domain/types';
import {formatDate, formatPounds} from '../../utils/format';

function formatRates(values: number[], unit: RateChange['unit']): string {
  return values.map(value => (unit === 'percent' ? `${value}%` : formatPounds(value))).join(', ');
}

function getDirection(change: number): 'rises' | 'falls' | 'unchanged' {
  if (change === 0) {
    return 'unchanged';
  }
  return change > 0 ? 'rises' : 'falls';
}

interface NextYearCardProps {
  scenario: TaxScenario;
  nextRateTable: RateTable;
}

export function NextYearCard({scenario, nextRateTable}: NextYearCardProps): ReactElement {
  const {t} = useTranslation();
  const nextYearTax = calculatePortfolioTax({...scenario, rateTable: nextRateTable}).totalTax;
  const taxChange = nextYearTax - calculatePortfolioTax(scenario).totalTax;
  const rateChanges = listRateChanges(
    scenario.rateTable,
    nextRateTable,
    scenario.taxpayer.taxJurisdiction,
  );

  return (
    <Card
      title={t('tax.nextYear.title', {
        date: formatDate(getTaxYearStartDate(nextRateTable.taxYear)),
      })}
      accessory={
        nextRateTable.isProvisional && (
          <Badge tone="warning" label={t('tax.nextYear.provisional')} />
        )
      }>
      <AppText variant="bodyLarge">
        {t(`tax.nextYear.${getDirection(taxChange)}`, {
          change: formatPounds(Math.abs(taxChange)),
          tax: formatPounds(nextYearTax),
        })}
      </AppText>
      {rateChanges.length > 0 && <Divider bold />}
      {rateChanges.map(({name, unit, before, after}) => (
        <View key={name} accessible>
          <Caption>{t(`tax.nextYear.rates.${name}`)}</Caption>
          <AppText variant="bodyStrong">
            {formatRates(after, unit)}{' '}
            <AppText color="textSecondary">
              {t('tax.nextYear.previously', {rates: formatRates(before, unit)})}
            </AppText>
          </AppText>
        </View>
      ))}
    </Card>
  );
}
