import type {Sale} from '../data-sources/dataSources.js';
import {calculatePriceToday, type SeriesByType} from '../price-index/series.js';
import type {PropertyType} from '../properties/endpoints.js';

export interface ComparableSale extends Sale {
  floorAreaM2: number | null;
}

export interface Estimate {
  /** Null with fewer than `MIN_SALE_COUNT` sales. */
  median: number | null;
  saleCount: number;
}

export const COMPARABLE_MONTH_COUNT = 24;
const MIN_SALE_COUNT = 3;
const MIN_CERTIFICATE_FLOOR_AREA_M2 = 15;
const MAX_CERTIFICATE_FLOOR_AREA_M2 = 500;

/** Returns the first date, `YYYY-MM-DD`, on which a sale is a comparable at `now`. */
export function getComparablesStartDate(now: Date): string {
  const startDate = new Date(now);
  startDate.setUTCMonth(startDate.getUTCMonth() - COMPARABLE_MONTH_COUNT);
  return startDate.toISOString().slice(0, 10);
}

/** Certificates contain data entry errors, such as an area in square feet. */
export function isPlausibleFloorArea(floorAreaM2: number | null): floorAreaM2 is number {
  return (
    floorAreaM2 !== null &&
    floorAreaM2 >= MIN_CERTIFICATE_FLOOR_AREA_M2 &&
    floorAreaM2 <= MAX_CERTIFICATE_FLOOR_AREA_M2
  );
}

export function calculateMedian(values: number[]): number {
  const middleValues = values
    .toSorted((first, second) => first - second)
    .slice(Math.floor((values.length - 1) / 2), Math.floor(values.length / 2) + 1);
  return middleValues.reduce((sum, value) => sum + value, 0) / middleValues.length;
}

function createEstimate(values: number[]): Estimate {
  const saleCount = values.length;
  return {median: saleCount >= MIN_SALE_COUNT ? calculateMedian(values) : null, saleCount};
}

/** The registry value: the median price today of the sales of one property type. */
export function estimateRegistryValue(
  sales: ComparableSale[],
  type: PropertyType,
  seriesByType: SeriesByType,
): Estimate {
  return createEstimate(
    sales
      .filter(sale => sale.type === type)
      .map(sale => calculatePriceToday(sale, seriesByType[type])),
  );
}

/** The median price today per m², over the sales of every type that have a floor area. */
export function estimatePricePerM2(sales: ComparableSale[], seriesByType: SeriesByType): Estimate {
  return createEstimate(
    sales.flatMap(sale =>
      isPlausibleFloorArea(sale.floorAreaM2)
        ? calculatePriceToday(sale, seriesByType[sale.type]) / sale.floorAreaM2
        : [],
    ),
  );
}
