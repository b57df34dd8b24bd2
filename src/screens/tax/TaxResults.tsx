import {useMemo, type ReactElement} from 'react';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {
  calculateRentalPools,
  compareStructures,
  type TaxScenario,
} from '../../domain/tax/portfolioTax';
import {getNextTaxYear} from '../../domain/tax/rateTables';
import {useAccountState} from '../../hooks/useAccount';
import {BandComparisonCard} from './BandComparisonCard';
import {CurrentOwnershipCard} from './CurrentOwnershipCard';
import {IncorporationCard} from './IncorporationCard';
import {NextYearCard} from './NextYearCard';
import {StructureResultCard} from './StructureResultCard';
import {StructureTable} from './StructureTable';
import {TaxAssumptionsCard} from './TaxAssumptionsCard';
import type {IncorporationForm} from './useIncorporationForm';

interface TaxResultsProps extends Omit<TaxScenario, 'pools'> {
  taxYear: string;
  incorporationForm: IncorporationForm;
}

export function TaxResults({
  taxYear,
  taxpayer,
  rateTable,
  incorporationForm,
}: TaxResultsProps): ReactElement {
  const {ownedHoldings} = usePortfolio();
  const nextRateTable = useAccountState(state =>
    state.rateTables.find(table => table.taxYear === getNextTaxYear(taxYear)),
  );
  const pools = useMemo(() => calculateRentalPools(ownedHoldings), [ownedHoldings]);
  const scenario = {pools, taxpayer, rateTable};
  const comparison = compareStructures(scenario);

  return (
    <>
      <StructureResultCard comparison={comparison} />
      <StructureTable comparison={comparison} />
      <BandComparisonCard scenario={scenario} comparison={comparison} />
      <CurrentOwnershipCard scenario={scenario} />
      {nextRateTable && <NextYearCard scenario={scenario} nextRateTable={nextRateTable} />}
      <IncorporationCard scenario={scenario} form={incorporationForm} />
      <TaxAssumptionsCard scenario={scenario} comparison={comparison} />
    </>
  );
}
