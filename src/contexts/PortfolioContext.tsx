import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {calculatePortfolio, type Portfolio} from '../domain/portfolio';
import {useAccountState} from '../hooks/useAccount';
import {useToday} from '../hooks/useToday';
import {createRequiredContext} from './createRequiredContext';

const [PortfolioContext, usePortfolio] = createRequiredContext<Portfolio>('Portfolio');
export {usePortfolio};

/** Calculates the portfolio once per change, for all screens. */
export function PortfolioProvider({children}: PropsWithChildren): ReactElement {
  const properties = useAccountState(state => state.properties);
  const mortgages = useAccountState(state => state.mortgages);
  const marketValuations = useAccountState(state => state.marketValuations);
  const priceIndexSeries = useAccountState(state => state.priceIndexSeries);
  const today = useToday();
  const portfolio = useMemo(
    () => calculatePortfolio({properties, mortgages, marketValuations, priceIndexSeries}, today),
    [properties, mortgages, marketValuations, priceIndexSeries, today],
  );

  return <PortfolioContext value={portfolio}>{children}</PortfolioContext>;
}
