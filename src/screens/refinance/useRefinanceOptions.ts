import {useMemo} from 'react';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {rankRefinanceOptions, type RefinanceOption} from '../../domain/refinance';
import {getMarginalTaxBand, getTaxYear, selectRateTable} from '../../domain/tax';
import {calculateRentalPools, getTaxpayer} from '../../domain/tax/portfolioTax';
import {useAccountState} from '../../hooks/useAccount';
import {useToday} from '../../hooks/useToday';

/** Returns no options while an input is invalid. */
export function useRefinanceOptions(
  marketRatePct: number | null,
  targetLtvPct: number | null,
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
    const {annualRent, annualCosts} = calculateRentalPools(ownedHoldings).personal;
    const taxablePropertyProfit = Math.max(0, annualRent - annualCosts);
    // An unknown band takes the stricter test, so the loan is never overstated.
    const isHigherRateTaxpayer =
      !taxpayer || getMarginalTaxBand({...taxpayer, taxablePropertyProfit}, rateTable) !== 'basic';
    return {...rateTable.lending, isHigherRateTaxpayer};
  }, [ownedHoldings, profile, rateTables, today]);

  return useMemo(
    () =>
      marketRatePct === null || targetLtvPct === null
        ? []
        : rankRefinanceOptions(holdings, {marketRatePct, targetLtvPct, lenderTest}, today),
    [holdings, lenderTest, marketRatePct, targetLtvPct, today],
  );
}
