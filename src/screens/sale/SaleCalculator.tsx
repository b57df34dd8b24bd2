import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ExplanationCard} from '../../components/ExplanationCard';
import {ScrollScreen} from '../../components/layout/ScrollScreen';
import {usePortfolio} from '../../contexts/PortfolioContext';
import type {Holding} from '../../domain/portfolio';
import {calculateSale} from '../../domain/sale';
import {getTaxYear, selectRateTable} from '../../domain/tax';
import {calculateRentalPools} from '../../domain/tax/portfolioTax';
import {useAccountState} from '../../hooks/useAccount';
import {RatesUnavailableState} from '../tax/RatesUnavailableState';
import {RateTableNotice} from '../tax/RateTableNotice';
import {TaxpayerCard} from '../tax/TaxpayerCard';
import {useTaxpayerForm} from '../tax/useTaxpayerForm';
import {ErcReductionNotice} from './ErcReductionNotice';
import {SaleInputsCard} from './SaleInputsCard';
import {SaleLinesCard} from './SaleLinesCard';
import {SaleResultCard} from './SaleResultCard';
import {SaleTaxCard} from './SaleTaxCard';
import {useSaleForm} from './useSaleForm';

export function SaleCalculator({ownedHolding}: {ownedHolding: Holding}): ReactElement {
  const {t} = useTranslation();
  const {ownedHoldings} = usePortfolio();
  const pools = useMemo(() => calculateRentalPools(ownedHoldings), [ownedHoldings]);
  const rateTables = useAccountState(state => state.rateTables);
  const saleForm = useSaleForm(ownedHolding.valuation.consensus);
  const taxpayerForm = useTaxpayerForm();
  const taxYear = getTaxYear(saleForm.saleDate);
  const rateTable = selectRateTable(rateTables, taxYear);

  if (rateTable === null) {
    return <RatesUnavailableState />;
  }

  const {property} = ownedHolding;
  const {taxpayer} = taxpayerForm;
  const sale =
    saleForm.terms && calculateSale(saleForm.terms, {ownedHolding, pools, taxpayer, rateTable});
  return (
    <ScrollScreen hasDisclaimer>
      <SaleResultCard property={property} sale={sale} />
      <SaleInputsCard form={saleForm} property={property} />
      {sale && <SaleLinesCard sale={sale} property={property} />}
      {sale && <ErcReductionNotice sale={sale} />}
      {property.ownership === 'personal' && (
        <TaxpayerCard title={t('sale.taxpayerTitle')} form={taxpayerForm} />
      )}
      {sale && <SaleTaxCard sale={sale} rateTable={rateTable} />}
      <RateTableNotice taxYear={taxYear} rateTable={rateTable} />
      <ExplanationCard
        paragraphs={[
          t('sale.assumptions.mortgage'),
          t('sale.assumptions.gain'),
          t(`sale.assumptions.${property.ownership}.rate`),
          t(`sale.assumptions.${property.ownership}.outOfScope`),
        ]}
      />
    </ScrollScreen>
  );
}
