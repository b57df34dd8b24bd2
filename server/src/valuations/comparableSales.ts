import {sql} from 'kysely';
import type {Sale} from '../data-sources/dataSources.js';
import type {Database} from '../database/database.js';
import type {ComparableSale} from './estimates.js';

const SALE_COLUMNS = ['transactionId', 'postcode', 'address', 'type', 'date', 'price'] as const;
const INSERT_BATCH_SIZE = 1000;

/** Lists the cached sales, newest first. They span the 24 months before their fetch. */
export function listSectorSales(database: Database, sector: string): Promise<ComparableSale[]> {
  return database
    .selectFrom('comparableSales')
    .select([...SALE_COLUMNS, 'floorAreaM2'])
    .where('postcodeSector', '=', sector)
    .orderBy('date', 'desc')
    .orderBy('transactionId')
    .execute();
}

/** Lists the cached sales, each with whether its floor area has been looked up. */
export function listSaleLookups(
  database: Database,
  sector: string,
): Promise<(Sale & {isFloorAreaFetched: boolean})[]> {
  return database
    .selectFrom('comparableSales')
    .select([...SALE_COLUMNS, 'isFloorAreaFetched'])
    .where('postcodeSector', '=', sector)
    .orderBy('postcode')
    .execute();
}

/** A sale keeps its floor area, unless the publisher has corrected its address or date. */
export async function replaceSectorSales(
  transaction: Database,
  sector: string,
  sales: Sale[],
): Promise<void> {
  const getMatchKey = ({transactionId, postcode, address, date}: Sale): string =>
    JSON.stringify([transactionId, postcode, address, date]);
  const previousSales = await transaction
    .deleteFrom('comparableSales')
    .where('postcodeSector', '=', sector)
    .returningAll()
    .execute();
  const previousSalesByKey = new Map(previousSales.map(sale => [getMatchKey(sale), sale]));

  const rows = sales.map(sale => {
    const {floorAreaM2 = null, isFloorAreaFetched = false} =
      previousSalesByKey.get(getMatchKey(sale)) ?? {};
    return {...sale, postcodeSector: sector, floorAreaM2, isFloorAreaFetched};
  });
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    const batch = rows.slice(offset, offset + INSERT_BATCH_SIZE);
    await transaction.insertInto('comparableSales').values(batch).execute();
  }
}

/** Records the lookup for all of `sales`, including those that matched no certificate. */
export async function saveFloorAreas(
  database: Database,
  sector: string,
  sales: Sale[],
  floorAreasByTransactionId: Map<string, number>,
): Promise<void> {
  const floorAreas = JSON.stringify(Object.fromEntries(floorAreasByTransactionId));
  await database
    .updateTable('comparableSales')
    .set({
      floorAreaM2: sql`(${floorAreas}::jsonb ->> transaction_id)::double precision`,
      isFloorAreaFetched: true,
    })
    .where('postcodeSector', '=', sector)
    .where(
      'transactionId',
      'in',
      sales.map(sale => sale.transactionId),
    )
    .execute();
}
