import {getMonthIndex} from './dates';
import {sumBy} from './rounding';
import type {IsoDate, IsoTimestamp, MarketValuation, PriceIndexSeries, Property} from './types';

const REGISTRY_WEIGHT = 0.45;
const EPC_WEIGHT = 0.35;
const OWN_WEIGHT = 0.2;
const MINIMUM_RANGE = 0.05;
const HIGH_CONFIDENCE_SPREAD = 0.1;
export const DISAGREEMENT_SPREAD = 0.5;
/** About 80% of sale prices fall within these multiples. See docs/valuation-accuracy.md. */
const LIKELY_RANGE_MULTIPLES = {low: 0.83, high: 1.21};

export type Confidence = 'high' | 'medium' | 'low';

export interface SourceValues {
  registryValue: number | null;
  epcValue: number | null;
  ownValue: number | null;
}

export interface Consensus {
  consensus: number;
  /** (highest source − lowest source) ÷ consensus. */
  spread: number;
  low: number;
  high: number;
  confidence: Confidence;
}

export interface IndexedPrice {
  value: number;
  low: number;
  high: number;
}

export interface Valuation extends SourceValues, Consensus {
  method: 'sources' | 'indexedPurchasePrice' | 'purchasePrice';
  indexedPurchasePrice: IndexedPrice | null;
  /** The evidence that still applies to the property, or `null` while it is being valued. */
  market: MarketValuation | null;
  isPending: boolean;
}

function getConfidence(sourceCount: number, spread: number): Confidence {
  if (sourceCount === 1) {
    return 'low';
  }
  return sourceCount === 3 && spread <= HIGH_CONFIDENCE_SPREAD ? 'high' : 'medium';
}

function createConsensus(consensus: number, spread: number, confidence: Confidence): Consensus {
  const margin = consensus * Math.max(spread, MINIMUM_RANGE);
  return {
    consensus,
    spread,
    confidence,
    low: Math.max(0, consensus - margin),
    high: consensus + margin,
  };
}

/** Returns the weighted mean of the sources that are present, or `null` if none is. */
export function calculateConsensus({
  registryValue,
  epcValue,
  ownValue,
}: SourceValues): Consensus | null {
  const sources = [
    {value: registryValue, weight: REGISTRY_WEIGHT},
    {value: epcValue, weight: EPC_WEIGHT},
    {value: ownValue, weight: OWN_WEIGHT},
  ].filter((source): source is {value: number; weight: number} => source.value !== null);
  if (sources.length === 0) {
    return null;
  }
  const totalWeight = sumBy(sources, source => source.weight);
  const consensus = sumBy(sources, source => source.value * (source.weight / totalWeight));
  const values = sources.map(source => source.value);
  const spread = (Math.max(...values) - Math.min(...values)) / consensus;
  return createConsensus(consensus, spread, getConfidence(sources.length, spread));
}

/** Moves `price` to the latest index month. Returns `null` if `date` precedes the series. */
export function calculateIndexedPrice(
  price: number,
  date: IsoDate,
  series: Pick<PriceIndexSeries, 'startMonth' | 'values'>,
): IndexedPrice | null {
  const latestOffset = series.values.length - 1;
  const offset = Math.min(getMonthIndex(date) - getMonthIndex(series.startMonth), latestOffset);
  const indexAtDate = series.values[offset];
  const latestIndex = series.values[latestOffset];
  if (indexAtDate === undefined || latestIndex === undefined) {
    return null;
  }
  const value = price * (latestIndex / indexAtDate);
  return {
    value,
    low: value * LIKELY_RANGE_MULTIPLES.low,
    high: value * LIKELY_RANGE_MULTIPLES.high,
  };
}

/** Drops the evidence that was computed for an address, type or floor area that has since changed. */
export function selectCurrentEvidence(
  property: Property,
  market: MarketValuation | undefined,
): MarketValuation | null {
  if (market?.basis.postcode !== property.postcode || market.basis.type !== property.type) {
    return null;
  }
  const isFloorAreaCurrent =
    market.basis.floorAreaM2 === property.floorAreaM2 &&
    (property.floorAreaM2 !== null || market.basis.addressLine === property.addressLine);
  if (isFloorAreaCurrent || market.epc.status === 'notCovered') {
    return market;
  }
  return {...market, epcValue: null, epc: {...market.epc, status: 'pending'}};
}

export function calculateValuation(
  property: Property,
  market: MarketValuation | null,
  series: PriceIndexSeries | null,
): Valuation {
  const {ownValue, purchaseDate, purchasePrice} = property;
  const registryValue = market?.registryValue ?? null;
  const epcValue = market?.epcValue ?? null;
  const indexedPurchasePrice = series && calculateIndexedPrice(purchasePrice, purchaseDate, series);
  const sourceConsensus = calculateConsensus({registryValue, epcValue, ownValue});
  const fallbackMethod = indexedPurchasePrice ? 'indexedPurchasePrice' : 'purchasePrice';
  const {consensus, spread, low, high, confidence} =
    sourceConsensus ?? createConsensus(indexedPurchasePrice?.value ?? purchasePrice, 0, 'low');
  return {
    registryValue,
    epcValue,
    ownValue,
    consensus,
    spread,
    low,
    high,
    confidence,
    method: sourceConsensus ? 'sources' : fallbackMethod,
    indexedPurchasePrice,
    market,
    isPending:
      market === null || market.registry.status === 'pending' || market.epc.status === 'pending',
  };
}

/** Returns when the oldest data behind a market value was fetched, or `null` without such a value. */
export function getEvidenceFetchedAt({
  registry,
  registryValue,
  epc,
  epcValue,
}: MarketValuation): IsoTimestamp | null {
  const timestamps = [
    registryValue !== null && registry.dataFetchedAt,
    epcValue !== null && epc.dataFetchedAt,
  ];
  return timestamps.filter(timestamp => typeof timestamp === 'string').sort()[0] ?? null;
}
