import type {IndexSeries} from '../data-sources/dataSources.js';
import type {PropertyType} from '../properties/endpoints.js';
import {toMonthIndex} from './months.js';

export type SeriesType = PropertyType | 'all';
export type SeriesByType = Record<PropertyType, IndexSeries | undefined>;

export function getSeriesId(areaCode: string, type: SeriesType): string {
  return `${areaCode}:${type}`;
}

/** Lists the series that can index a property, in order of preference. */
export function listCandidateSeriesIds(areaCodes: string[], type: PropertyType): string[] {
  return areaCodes.flatMap(areaCode => [getSeriesId(areaCode, type), getSeriesId(areaCode, 'all')]);
}

export function selectSeriesByType(
  seriesById: Map<string, IndexSeries>,
  areaCodes: string[],
): SeriesByType {
  const selectSeries = (type: PropertyType): IndexSeries | undefined =>
    listCandidateSeriesIds(areaCodes, type)
      .map(id => seriesById.get(id))
      .find(series => series !== undefined);
  return {
    flat: selectSeries('flat'),
    terraced: selectSeries('terraced'),
    semi: selectSeries('semi'),
    detached: selectSeries('detached'),
  };
}

/**
 * Moves a price from its own month to the latest month of `series`. The price is unchanged if
 * there is no series or the series does not include that month.
 */
export function calculatePriceToday(
  {price, date}: {price: number; date: string},
  series: IndexSeries | undefined,
): number {
  const saleIndexValue = series?.values[toMonthIndex(date) - toMonthIndex(series.startMonth)];
  const latestIndexValue = series?.values.at(-1);
  return saleIndexValue && latestIndexValue ? (price * latestIndexValue) / saleIndexValue : price;
}
