import {useMemo} from 'react';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {rankRefinanceOptions, type RefinanceOption} from '../../domain/refinance';
import {getTaxYear, selectRateTable} from '../../domain/tax';
import {
  calculateRentalPools,
  getPortfolioTaxBand,
  getTaxpayer,
} from '../../domain/tax/portfolioTax';
import {useAccountState} from '../../hooks/useAccount';
import {useToday} from '../../hooks/useToday';

/** Returns no options while an input is invalid. */
export function useRefinanceOptions(
  marketRatePct: number | undefined,
  targetLtvPct: number | undefined,
): RefinanceOption[] {
  const {holdings, ownedHoldings} = usePortfolio();
  const profile = useAccountState(state => state.profile);
  const rateTables = useAccountState(state => state.rateTables);
  const today = useToday();

  const lenderTest = useMemo(() => {
    const rateTable = selectRateTable(rateTables, getTaxYear(today));
    if (!rateTable) {
      return null;
    }
    const taxpayer = profile && getTaxpayer(profile);
    const pools = calculateRentalPools(ownedHoldings);
    // An unknown band takes the stricter test, so the loan is never overstated.
    const isHigherRateTaxpayer =
      !taxpayer || getPortfolioTaxBand({pools, taxpayer, rateTable}) !== 'basic';
    return {...rateTable.lending, isHigherRateTaxpayer};
  }, [ownedHoldings, profile, rateTables, today]);

  return useMemo(
    () =>
      marketRatePct === undefined || targetLtvPct === undefined
        ? []
        : rankRefinanceOptions(holdings, {marketRatePct, targetLtvPct, lenderTest}, today),
    [holdings, lenderTest, marketRatePct, targetLtvPct, today],
  );
}
