import type {Dependencies} from '../dependencies.js';
import {defineRoute, type Route} from '../http/route.js';
import {deleteRecord} from '../sync/records.js';
import {mortgageEndpoints} from './endpoints.js';
import {listMortgages} from './queries.js';
import {saveMortgage} from './saveMortgage.js';

export function createMortgageRoutes(
  dependencies: Pick<Dependencies, 'database' | 'clock'>,
): Route[] {
  const {database} = dependencies;
  return [
    defineRoute(mortgageEndpoints.listMortgages, ({userId}) => listMortgages(database, userId)),
    defineRoute(mortgageEndpoints.putMortgage, ({userId, params, body}) =>
      saveMortgage(dependencies, userId, params.id, body),
    ),
    defineRoute(mortgageEndpoints.deleteMortgage, ({userId, params}) =>
      deleteRecord(database, 'mortgages', userId, params.id),
    ),
  ];
}
