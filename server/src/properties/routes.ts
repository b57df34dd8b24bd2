import type {Dependencies} from '../dependencies.js';
import {defineRoute, type Route} from '../http/route.js';
import {defineListRoute, type RecordList} from '../sync/listRecords.js';
import {deleteRecord} from '../sync/records.js';
import {propertyEndpoints} from './endpoints.js';
import {saveProperty} from './saveProperty.js';

export const PROPERTY_LIST: RecordList = {
  endpoint: propertyEndpoints.listProperties,
  table: 'properties',
  orderField: 'createdAt',
};

export function createPropertyRoutes(
  dependencies: Pick<Dependencies, 'database' | 'pool' | 'clock'>,
): Route[] {
  const {database} = dependencies;
  return [
    defineListRoute(dependencies, PROPERTY_LIST),
    defineRoute(propertyEndpoints.putProperty, ({userId, params, body}) =>
      saveProperty(dependencies, userId, params.id, body),
    ),
    defineRoute(propertyEndpoints.deleteProperty, ({userId, params}) =>
      deleteRecord(database, 'properties', userId, params.id),
    ),
  ];
}
