import type {SeriesByType} from '../price-index/series.js';
import type {PropertyType} from '../properties/endpoints.js';
import type {FetchState} from './cacheEntries.js';
import type {MarketValuation} from './endpoints.js';
import {
  estimatePricePerM2,
  estimateRegistryValue,
  isPlausibleFloorArea,
  type ComparableSale,
} from './estimates.js';
import type {Dataset, ValuationResult} from './tables.js';

type SourceStatus = MarketValuation['registry']['status'];

export interface ValuationInputs {
  type: PropertyType;
  /** The user's figure. */
  floorAreaM2: number | null;
  certificateFloorAreaM2: number | null;
  hasSalesCoverage: boolean;
  sales: ComparableSale[];
  seriesByType: SeriesByType;
  fetchStates: Record<Dataset | 'certificate', FetchState>;
}

export function createEmptyResult(
  status: SourceStatus,
  floorAreaM2: number | null,
): ValuationResult {
  const source = {status, dataFetchedAt: null, saleCount: 0};
  return {
    computedAt: null,
    registryValue: null,
    epcValue: null,
    registry: source,
    epc: {...source, floorAreaM2, pricePerM2: null},
  };
}

function isPending({fetchedAt, hasFailed}: FetchState): boolean {
  return fetchedAt === null && !hasFailed;
}

/** Returns why a dataset cannot be used, or null if it is cached. Stale data is used. */
function getUnavailableStatus(state: FetchState): 'pending' | 'failed' | null {
  if (state.fetchedAt !== null) {
    return null;
  }
  return state.hasFailed ? 'failed' : 'pending';
}

function getOldestTimestamp(...states: FetchState[]): string | null {
  return states.flatMap(({fetchedAt}) => fetchedAt?.toISOString() ?? []).sort()[0] ?? null;
}

function calculateRegistrySource({
  type,
  sales,
  seriesByType,
  fetchStates,
}: ValuationInputs): Pick<ValuationResult, 'registry' | 'registryValue'> {
  const {median, saleCount} = estimateRegistryValue(sales, type, seriesByType);
  return {
    registryValue: median === null ? null : Math.round(median),
    registry: {
      status: median === null ? 'insufficientData' : 'available',
      dataFetchedAt: getOldestTimestamp(fetchStates.sales, fetchStates.priceIndex),
      saleCount,
    },
  };
}

function calculateEpcSource(inputs: ValuationInputs): Pick<ValuationResult, 'epc' | 'epcValue'> {
  const {sales, seriesByType, fetchStates, certificateFloorAreaM2} = inputs;
  const floorAreaM2 =
    inputs.floorAreaM2 ??
    (isPlausibleFloorArea(certificateFloorAreaM2) ? certificateFloorAreaM2 : null);
  // The certificate also supplies the EPC band, and a client stops polling once nothing is pending.
  const needsCertificate = inputs.floorAreaM2 === null || isPending(fetchStates.certificate);
  const unavailableStatus =
    getUnavailableStatus(fetchStates.floorAreas) ??
    (needsCertificate ? getUnavailableStatus(fetchStates.certificate) : null);
  if (unavailableStatus) {
    return {epcValue: null, epc: createEmptyResult(unavailableStatus, floorAreaM2).epc};
  }

  const {median, saleCount} = estimatePricePerM2(sales, seriesByType);
  const epcValue =
    median === null || floorAreaM2 === null ? null : Math.round(median * floorAreaM2);
  return {
    epcValue,
    epc: {
      status: epcValue === null ? 'insufficientData' : 'available',
      dataFetchedAt: getOldestTimestamp(
        fetchStates.sales,
        fetchStates.priceIndex,
        fetchStates.floorAreas,
      ),
      saleCount,
      floorAreaM2,
      pricePerM2: median === null ? null : Math.round(median * 100) / 100,
    },
  };
}

/** Values a property from whatever is cached. If the index has failed, prices are not adjusted. */
export function calculateValuation(inputs: ValuationInputs, now: Date): ValuationResult {
  const {fetchStates, floorAreaM2} = inputs;
  if (isPending(fetchStates.priceIndex)) {
    return createEmptyResult('pending', floorAreaM2);
  }
  const unavailableStatus = inputs.hasSalesCoverage
    ? getUnavailableStatus(fetchStates.sales)
    : 'notCovered';
  if (unavailableStatus === 'pending') {
    return createEmptyResult('pending', floorAreaM2);
  }

  const computedAt = now.toISOString();
  return unavailableStatus
    ? {...createEmptyResult(unavailableStatus, floorAreaM2), computedAt}
    : {computedAt, ...calculateRegistrySource(inputs), ...calculateEpcSource(inputs)};
}
