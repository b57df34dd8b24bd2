import {roundToPounds} from '../rounding';

export interface Lead {
  /** The property side's position against the index. */
  standing: 'ahead' | 'behind' | 'level';
  /** Negative when behind. */
  amount: number;
}

/** Rounds both totals first, so that the displayed lead is the difference of the displayed totals. */
export function calculateLead(propertyTotal: number, indexTotal: number): Lead {
  const amount = roundToPounds(propertyTotal) - roundToPounds(indexTotal);
  if (amount === 0) {
    return {standing: 'level', amount};
  }
  return {standing: amount > 0 ? 'ahead' : 'behind', amount};
}
