import {usePortfolio} from '../contexts/PortfolioContext';
import type {Holding} from '../domain/portfolio';

/** Returns whole-property amounts, or `undefined` once the property has been deleted. */
export function useHolding(propertyId: string): Holding | undefined {
  return usePortfolio().holdings.find(holding => holding.property.id === propertyId);
}
