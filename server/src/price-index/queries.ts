import type {IndexSeries} from '../data-sources/dataSources.js';
import type {Database} from '../database/database.js';
import {propertyTypeSchema} from '../properties/endpoints.js';
import {listCandidateSeriesIds, selectSeriesByType, type SeriesByType} from './series.js';

const INSERT_BATCH_SIZE = 100;

/** A release revises and can rebase every series, so values of two releases must never mix. */
export async function replaceAllSeries(
  transaction: Database,
  allSeries: IndexSeries[],
  fetchedAt: Date,
): Promise<void> {
  await transaction.deleteFrom('priceIndexSeries').execute();
  for (let offset = 0; offset < allSeries.length; offset += INSERT_BATCH_SIZE) {
    const batch = allSeries.slice(offset, offset + INSERT_BATCH_SIZE);
    await transaction
      .insertInto('priceIndexSeries')
      .values(batch.map(series => ({...series, fetchedAt})))
      .execute();
  }
}

export async function loadSeriesByType(
  database: Database,
  areaCodes: string[],
): Promise<SeriesByType> {
  const ids = propertyTypeSchema.options.flatMap(type => listCandidateSeriesIds(areaCodes, type));
  const rows = await database
    .selectFrom('priceIndexSeries')
    .selectAll()
    .where(query => query('id', '=', query.fn.any(query.val(ids))))
    .execute();
  return selectSeriesByType(new Map(rows.map(series => [series.id, series])), areaCodes);
}
