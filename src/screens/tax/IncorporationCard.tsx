import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {AmountField, PercentField} from '../../components/fields/NumberFields';
import {SwitchField} from '../../components/fields/SwitchField';
import {Columns} from '../../components/layout/Columns';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {calculateIncorporation} from '../../domain/incorporation';
import {filterByOwnership, type TaxScenario} from '../../domain/tax/portfolioTax';
import {useAccountState} from '../../hooks/useAccount';
import {useSaveSettings} from '../../hooks/useSaveSettings';
import {useToday} from '../../hooks/useToday';
import {IncorporationBreakdown} from './IncorporationBreakdown';
import type {IncorporationForm} from './useIncorporationForm';

interface IncorporationCardProps {
  scenario: TaxScenario;
  form: IncorporationForm;
}

function IncorporationCalculator({scenario, form}: IncorporationCardProps): ReactElement {
  const {t} = useTranslation();
  const {ownedHoldings} = usePortfolio();
  const transferDate = useToday();

  if (filterByOwnership(ownedHoldings, 'personal').length === 0) {
    return <AppText color="textSecondary">{t('tax.incorporation.nothingToMove')}</AppText>;
  }
  const result =
    form.terms && calculateIncorporation(form.terms, {...scenario, ownedHoldings, transferDate});
  return (
    <>
      <Columns>
        <PercentField
          label={t('tax.incorporation.rateIncrease')}
          {...form.rateIncreasePct.fieldProps}
        />
        <AmountField
          label={t('tax.incorporation.accountancy')}
          {...form.annualAccountancyCost.fieldProps}
        />
        <AmountField
          label={t('tax.incorporation.feesPerProperty')}
          {...form.feesPerProperty.fieldProps}
        />
      </Columns>
      {result ? (
        <IncorporationBreakdown result={result} />
      ) : (
        <AppText color="textSecondary">{t('tax.incorporation.invalid')}</AppText>
      )}
    </>
  );
}

export function IncorporationCard(props: IncorporationCardProps): ReactElement {
  const {t} = useTranslation();
  const {saveProfile} = useSaveSettings();
  const isCompanyPlanned = useAccountState(state => state.profile?.companyPlanned ?? false);
  return (
    <Card title={t('tax.incorporation.title')}>
      <SwitchField
        label={t('tax.incorporation.companyPlanned')}
        hint={t('tax.incorporation.companyPlannedHint')}
        value={isCompanyPlanned}
        onChange={companyPlanned => saveProfile({companyPlanned})}
      />
      {isCompanyPlanned && <IncorporationCalculator {...props} />}
    </Card>
  );
}
