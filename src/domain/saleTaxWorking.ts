import {roundLineItems, roundLines} from './rounding';
import {applyRate} from './tax/bands';
import type {CapitalGainsTaxResult} from './tax/capitalGainsTax';
import type {Disposal} from './tax/types';
import type {RateTable} from './types';

export interface GainLine {
  name: keyof Disposal;
  amount: number;
}

export interface RateLine {
  name: 'lowerRate' | 'higherRate';
  gain: number;
  ratePct: number;
  amount: number;
}

/** Lists the non-zero signed amounts that add up to the rounded gain. */
export function listGainLines(disposal: Required<Disposal>): GainLine[] {
  return roundLines<GainLine>([
    {name: 'salePrice', amount: disposal.salePrice},
    {name: 'purchasePrice', amount: -disposal.purchasePrice},
    {name: 'purchaseCosts', amount: -disposal.purchaseCosts},
    {name: 'improvementCosts', amount: -disposal.improvementCosts},
    {name: 'saleCosts', amount: -disposal.saleCosts},
  ]).filter(line => line.amount !== 0);
}

/** Lists the tax at each rate that applies. Gains and amounts both add up to their rounded totals. */
export function listRateLines(result: CapitalGainsTaxResult, rateTable: RateTable): RateLine[] {
  const {gainAtLowerRate, gainAtHigherRate} = result;
  const {lowerRatePct, higherRatePct} = rateTable.capitalGainsTax;
  const [lowerGain = 0, higherGain = 0] = roundLineItems([gainAtLowerRate, gainAtHigherRate]);
  return roundLines<RateLine>([
    {
      name: 'lowerRate',
      gain: lowerGain,
      ratePct: lowerRatePct,
      amount: applyRate(gainAtLowerRate, lowerRatePct),
    },
    {
      name: 'higherRate',
      gain: higherGain,
      ratePct: higherRatePct,
      amount: applyRate(gainAtHigherRate, higherRatePct),
    },
  ]).filter(line => line.gain > 0 || line.amount > 0);
}
