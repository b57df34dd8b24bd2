import type {Dependencies} from '../dependencies.js';
import {defineRoute, type Route} from '../http/route.js';
import {defineListRoute, type RecordList} from '../sync/listRecords.js';
import {deleteRecord} from '../sync/records.js';
import {mortgageEndpoints} from './endpoints.js';
import {saveMortgage} from './saveMortgage.js';

const MORTGAGE_LIST: RecordList = {
  endpoint: mortgageEndpoints.listMortgages,
  table: 'mortgages',
  orderField: 'id',
};

export function createMortgageRoutes(
  dependencies: Pick<Dependencies, 'database' | 'pool' | 'clock'>,
): Route[] {
  const {database} = dependencies;
  return [
    defineListRoute(dependencies, MORTGAGE_LIST),
    defineRoute(mortgageEndpoints.putMortgage, ({userId, params, body}) =>
      saveMortgage(dependencies, userId, params.id, body),
    ),
    defineRoute(mortgageEndpoints.deleteMortgage, ({userId, params}) =>
      deleteRecord(database, 'mortgages', userId, params.id),
    ),
  ];
}
