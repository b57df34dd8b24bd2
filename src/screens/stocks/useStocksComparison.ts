import {useMemo} from 'react';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {compareWithIndex, type StocksComparison} from '../../domain/stocks/comparison';
import type {StockSymbol} from '../../domain/types';
import {useAccountState} from '../../hooks/useAccount';
import {useToday} from '../../hooks/useToday';

/** Compares the user's share of each property. Returns `null` until the series is on the device. */
export function useStocksComparison(symbol: StockSymbol): StocksComparison | null {
  const {ownedHoldings} = usePortfolio();
  const today = useToday();
  const series = useAccountState(state =>
    state.stockSeries.find(stored => stored.symbol === symbol),
  );
  return useMemo(
    () => (series ? compareWithIndex(ownedHoldings, series, today) : null),
    [ownedHoldings, series, today],
  );
}
