import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {Badge} from '../../components/Badge';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import {LineItem} from '../../components/LineItem';
import {Notice} from '../../components/Notice';
import {roundToPounds} from '../../domain/rounding';
import type {SaleResult, SaleTax} from '../../domain/sale';
import {listGainLines, listRateLines} from '../../domain/saleTaxWorking';
import type {RateTable} from '../../domain/types';
import {formatDate, formatPounds} from '../../utils/format';

interface CapitalGainsTaxLinesProps {
  tax: Extract<SaleTax, {kind: 'capitalGainsTax'}>;
  rateTable: RateTable;
}

function CapitalGainsTaxLines({tax, rateTable}: CapitalGainsTaxLinesProps): ReactElement {
  const {t} = useTranslation();
  const exemptGain = roundToPounds(tax.gain) - roundToPounds(tax.taxableGain);
  return (
    <>
      {exemptGain > 0 && (
        <LineItem label={t('sale.tax.exemptAmount')} value={formatPounds(-exemptGain)} />
      )}
      <LineItem label={t('sale.tax.taxableGain')} value={formatPounds(tax.taxableGain)} />
      <Divider bold />
      {listRateLines(tax, rateTable).map(line => (
        <LineItem
          key={line.name}
          label={t('sale.tax.gainAtRate', {gain: formatPounds(line.gain), ratePct: line.ratePct})}
          value={formatPounds(line.amount)}
        />
      ))}
      <LineItem isTotal label={t('sale.tax.due')} value={formatPounds(tax.capitalGainsTax)} />
      {roundToPounds(tax.capitalGainsTax) > 0 && (
        <Notice
          icon="calendar-clock-outline"
          message={t('sale.tax.deadline', {
            date: formatDate(tax.paymentDeadline),
            dayCount: rateTable.capitalGainsTax.paymentDeadlineDays,
          })}
        />
      )}
    </>
  );
}

/** The working of the tax on the gain: capital gains tax, or a company's corporation tax. */
export function SaleTaxCard({
  sale,
  rateTable,
}: {
  sale: SaleResult;
  rateTable: RateTable;
}): ReactElement | null {
  const {t} = useTranslation();
  const {tax, disposal} = sale;
  if (tax.kind === 'incomeRequired') {
    return null;
  }
  return (
    <Card title={t(`sale.tax.title.${tax.kind}`)} accessory={<Badge label={rateTable.taxYear} />}>
      {listGainLines(disposal).map(({name, amount}) => (
        <LineItem key={name} label={t(`sale.tax.lines.${name}`)} value={formatPounds(amount)} />
      ))}
      <Divider bold />
      <LineItem
        label={t(roundToPounds(tax.gain) < 0 ? 'sale.tax.loss' : 'sale.tax.gain')}
        value={formatPounds(tax.gain)}
      />
      {tax.kind === 'capitalGainsTax' ? (
        <CapitalGainsTaxLines tax={tax} rateTable={rateTable} />
      ) : (
        <>
          <LineItem
            isTotal
            label={t('sale.tax.estimated')}
            value={formatPounds(tax.incrementalCorporationTax)}
          />
          <Caption>{t('sale.tax.companyCaption')}</Caption>
        </>
      )}
    </Card>
  );
}
