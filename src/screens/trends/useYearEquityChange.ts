import {useMemo} from 'react';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {calculateTrend} from '../../domain/trend';
import {useToday} from '../../hooks/useToday';

/** Returns the change in the user's equity over the past year, without that year's deposits. */
export function useYearEquityChange(): number {
  const {ownedHoldings} = usePortfolio();
  const today = useToday();
  return useMemo(
    () => calculateTrend(ownedHoldings, 1, today).change.equity,
    [ownedHoldings, today],
  );
}
