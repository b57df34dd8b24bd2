import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ExplanationCard} from '../../components/ExplanationCard';
import {roundToPounds} from '../../domain/rounding';
import {
  combinePools,
  type StructureComparison,
  type TaxScenario,
} from '../../domain/tax/portfolioTax';
import {formatPounds} from '../../utils/format';

interface TaxAssumptionsCardProps {
  scenario: TaxScenario;
  comparison: StructureComparison;
}

export function TaxAssumptionsCard({scenario, comparison}: TaxAssumptionsCardProps): ReactElement {
  const {t} = useTranslation();
  const {rateTable} = scenario;
  const {annualRent, annualCosts, annualInterest} = combinePools(scenario.pools);
  const {personalTax} = comparison.personal;
  const {smallProfitsRatePct, mainRatePct, lowerLimit, upperLimit} = rateTable.corporationTax;

  return (
    <ExplanationCard
      paragraphs={[
        t('tax.assumptions.profit', {
          rent: formatPounds(annualRent),
          costs: formatPounds(annualCosts),
          interest: formatPounds(annualInterest),
        }),
        personalTax.usesPropertyAllowance
          ? t('tax.assumptions.propertyAllowance', {
              allowance: formatPounds(rateTable.propertyAllowance),
            })
          : t('tax.assumptions.personal', {
              profit: formatPounds(personalTax.taxablePropertyProfit),
              creditPct: rateTable.financeCostReductionPct,
            }),
        roundToPounds(personalTax.financeCostsCarriedForward) > 0 &&
          t('tax.assumptions.creditCapped', {
            interest: formatPounds(personalTax.financeCostsCarriedForward),
          }),
        t('tax.assumptions.company', {
          smallProfitsRatePct,
          mainRatePct,
          lowerLimit: formatPounds(lowerLimit),
          upperLimit: formatPounds(upperLimit),
          dividendAllowance: formatPounds(rateTable.dividendAllowance),
        }),
        t('tax.assumptions.sameCosts'),
        t('tax.assumptions.outOfScope'),
      ]}
    />
  );
}
