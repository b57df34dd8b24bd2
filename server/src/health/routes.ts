import {sql} from 'kysely';
import type {Database} from '../database/database.js';
import {defineRoute, type Route} from '../http/route.js';
import {healthEndpoints} from './endpoints.js';

export function createHealthRoutes({database}: {database: Database}): Route[] {
  return [
    defineRoute(healthEndpoints.getHealth, async () => {
      await sql`select`.execute(database);
      return {status: 'ok'};
    }),
  ];
}
