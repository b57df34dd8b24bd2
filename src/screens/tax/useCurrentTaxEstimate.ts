import {useMemo} from 'react';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {getTaxYear, selectRateTable} from '../../domain/tax';
import {
  calculatePortfolioTax,
  calculateRentalPools,
  getTaxpayer,
} from '../../domain/tax/portfolioTax';
import {useAccountState} from '../../hooks/useAccount';
import {useToday} from '../../hooks/useToday';

/** `taxYear` is the year of the rates used, which is today's unless no table covers today. */
type CurrentTaxEstimate =
  | {status: 'ratesUnavailable' | 'incomeRequired'; taxYear: string}
  | {
      status: 'ready';
      taxYear: string;
      isProvisional: boolean;
      totalTax: number;
      profitAfterTax: number;
    };

/** Estimates a year's tax on the portfolio as it is owned now, in whole pounds. */
export function useCurrentTaxEstimate(): CurrentTaxEstimate {
  const profile = useAccountState(state => state.profile);
  const rateTables = useAccountState(state => state.rateTables);
  const {ownedHoldings} = usePortfolio();
  const currentTaxYear = getTaxYear(useToday());

  return useMemo(() => {
    const rateTable = selectRateTable(rateTables, currentTaxYear);
    if (rateTable === null) {
      return {status: 'ratesUnavailable', taxYear: currentTaxYear};
    }
    const {taxYear, isProvisional} = rateTable;
    const taxpayer = profile && getTaxpayer(profile);
    if (taxpayer === null) {
      return {status: 'incomeRequired', taxYear};
    }
    const pools = calculateRentalPools(ownedHoldings);
    const {totalTax, profitAfterTax} = calculatePortfolioTax({pools, taxpayer, rateTable});
    return {status: 'ready', taxYear, isProvisional, totalTax, profitAfterTax};
  }, [currentTaxYear, ownedHoldings, profile, rateTables]);
}
