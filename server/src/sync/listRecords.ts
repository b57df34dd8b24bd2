import {sql, type RawBuilder} from 'kysely';
import type pg from 'pg';
import type {z} from 'zod';
import type {Database} from '../database/database.js';
import type {Dependencies} from '../dependencies.js';
import type {Endpoint} from '../http/endpoint.js';
import {timestampSchema} from '../http/fieldSchemas.js';
import {JsonText} from '../http/JsonText.js';
import {defineRoute, type Route} from '../http/route.js';
import {createAccountDeletedError} from '../profile/lockUser.js';

export interface RecordList {
  endpoint: Endpoint & {access: 'authenticated'; response: z.ZodArray<z.ZodObject>};
  /** Has a column for each field of the endpoint's records. */
  table: 'properties' | 'mortgages';
  /** Unique per user, so that an unchanged list keeps its ETag. */
  orderField: string;
}

function selectField([field, schema]: [string, z.ZodType]): RawBuilder<unknown> {
  const value =
    schema === timestampSchema
      ? sql`to_char(${sql.ref(field)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
      : sql.ref(field);
  // `sql.id` would convert the alias to snake_case.
  return sql`${value} as ${sql.raw(`"${field}"`)}`;
}

/**
 * Compiles a prepared statement that takes a user id. It returns that user's records as JSON text,
 * or no row if the user has been deleted.
 */
export function compileListStatement(
  database: Database,
  {endpoint, table, orderField}: RecordList,
): pg.QueryConfig {
  const fields = Object.entries(endpoint.response.element.shape).map(selectField);
  const {sql: text} = sql`
    select array_to_json(array(
      select row_to_json(record) from ${sql.table(table)} source,
        lateral (select ${sql.join(fields)}) record
      where source.user_id = users.id
      order by ${sql.ref(`source.${orderField}`)}
    ))::text as json
    from users where id = $1
  `.compile(database);
  return {name: endpoint.operationId, text};
}

/** Every pull lists all records. PostgreSQL serialises them several times faster than Node does. */
export function defineListRoute(
  {database, pool}: Pick<Dependencies, 'database' | 'pool'>,
  recordList: RecordList,
): Route {
  const statement = compileListStatement(database, recordList);
  const route = defineRoute(recordList.endpoint, async ({userId}) => {
    const {rows} = await pool.query<{json: string}>({...statement, values: [userId]});
    if (!rows[0]) {
      throw createAccountDeletedError();
    }
    return new JsonText(rows[0].json);
  });
  return {...route, detectsDeletedUser: true};
}
