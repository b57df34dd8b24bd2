import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../components/fields/SelectField';
import {ScrollScreen} from '../../components/layout/ScrollScreen';
import {NoPropertiesScreen} from '../../components/NoPropertiesScreen';
import {StateMessage} from '../../components/StateMessage';
import {CALCULATOR_ICONS} from '../../constants/icons';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {getTaxYear, selectRateTable} from '../../domain/tax';
import {useAccountState} from '../../hooks/useAccount';
import {useToday} from '../../hooks/useToday';
import {RatesUnavailableState} from './RatesUnavailableState';
import {RateTableNotice} from './RateTableNotice';
import {TaxpayerCard} from './TaxpayerCard';
import {TaxResults} from './TaxResults';
import {useIncorporationForm} from './useIncorporationForm';
import {useTaxpayerForm} from './useTaxpayerForm';

export function TaxScreen(): ReactElement {
  const {t} = useTranslation();
  const {ownedHoldings} = usePortfolio();
  const rateTables = useAccountState(state => state.rateTables);
  const currentTaxYear = getTaxYear(useToday());
  const [taxYear, setTaxYear] = useState(currentTaxYear);
  const taxpayerForm = useTaxpayerForm();
  // Held here so that its values survive while the income is retyped and the results are hidden.
  const incorporationForm = useIncorporationForm();
  const rateTable = selectRateTable(rateTables, taxYear);

  if (ownedHoldings.length === 0) {
    return <NoPropertiesScreen title={t('tax.empty.title')} message={t('tax.empty.message')} />;
  }
  if (rateTable === null) {
    return <RatesUnavailableState />;
  }

  const taxYears = [...new Set([currentTaxYear, ...rateTables.map(table => table.taxYear)])].sort();
  return (
    <ScrollScreen hasDisclaimer>
      <TaxpayerCard
        form={taxpayerForm}
        hasScottishSwitch
        secondField={
          <SelectField
            label={t('tax.inputs.taxYear')}
            options={taxYears.map(value => ({value, label: value}))}
            value={taxYear}
            onChange={setTaxYear}
          />
        }
      />
      <RateTableNotice taxYear={taxYear} rateTable={rateTable} />
      {taxpayerForm.taxpayer === null ? (
        <StateMessage
          icon={CALCULATOR_ICONS.tax}
          title={t('tax.incomeRequired.title')}
          message={t('tax.incomeRequired.message')}
        />
      ) : (
        <TaxResults
          taxYear={taxYear}
          rateTable={rateTable}
          taxpayer={taxpayerForm.taxpayer}
          incorporationForm={incorporationForm}
        />
      )}
    </ScrollScreen>
  );
}
