import type {Dependencies} from '../dependencies.js';
import {defineRoute, type Route} from '../http/route.js';
import {deleteRecord} from '../sync/records.js';
import {propertyEndpoints} from './endpoints.js';
import {listProperties} from './queries.js';
import {saveProperty} from './saveProperty.js';

export function createPropertyRoutes(
  dependencies: Pick<Dependencies, 'database' | 'clock'>,
): Route[] {
  const {database} = dependencies;
  return [
    defineRoute(propertyEndpoints.listProperties, ({userId}) => listProperties(database, userId)),
    defineRoute(propertyEndpoints.putProperty, ({userId, params, body}) =>
      saveProperty(dependencies, userId, params.id, body),
    ),
    defineRoute(propertyEndpoints.deleteProperty, ({userId, params}) =>
      deleteRecord(database, 'properties', userId, params.id),
    ),
  ];
}
